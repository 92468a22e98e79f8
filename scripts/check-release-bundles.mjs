// Builds the release bundle of each platform, compiles it to Hermes bytecode, and fails if
// it contains development code.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/bundles';
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web'];
const HERMESC_DIRECTORIES = {linux: 'linux64-bin', darwin: 'osx-bin'};
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  HERMESC_DIRECTORIES[process.platform]
}/hermesc`;

function readDemoSyncCode() {
  const source = readFileSync('dev/demoSyncCode.ts', 'utf8');
  return source.match(/DEMO_SYNC_CODE = '(\w{12})'/)[1];
}

function buildBundle(platform, bundlePath) {
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...options], {
    stdio: 'inherit',
  });
}

function readSourcePaths(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative('.', source));
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath);
  execFileSync(
    HERMESC,
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );

  const sourcePaths = readSourcePaths(bundlePath);
  assert(sourcePaths.includes('App.tsx'), `${bundlePath}.map lacks App.tsx`);
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      sourcePath.startsWith(`${directory}/`),
    ),
  );
  assert.deepEqual(forbiddenPaths, [], `${bundlePath} has ${forbiddenPaths}`);
  assert(
    !readFileSync(bundlePath, 'utf8').includes(readDemoSyncCode()),
    `${bundlePath} has the demo sync code`,
  );
  console.log(`${platform}: ${sourcePaths.length} modules compiled`);
}
