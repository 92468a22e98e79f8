// Fails unless every dependency with native code is autolinked on both platforms, and
// codegen accepts its specifications.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'artifacts/codegen';

function runReactNative(...parameters) {
  return execFileSync('npx', ['react-native', ...parameters], {
    encoding: 'utf8',
  });
}

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);
const config = JSON.parse(runReactNative('config'));
assert.equal(config.project.android.packageName, 'app.awning');

for (const platform of ['android', 'ios']) {
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert.equal(
    unlinkedPackages.length,
    0,
    `Not autolinked on ${platform}: ${unlinkedPackages}`,
  );
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/${platform}`,
  );
  console.log(`${platform}: ${nativePackages.length} packages autolinked`);
}
