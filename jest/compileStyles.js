const {execFileSync} = require('child_process');
const {mkdirSync, writeFileSync} = require('fs');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {cssToReactNativeRuntime} = require('react-native-css-interop/css-to-rn');

/** Compiles global.css to the native style data that Metro would inject. */
module.exports = async function compileStyles() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: {...process.env, NATIVEWIND_OS: 'ios'},
    stdio: 'pipe',
  });
  const styleData = cssToReactNativeRuntime(css, {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  mkdirSync('node_modules/.cache/jest', {recursive: true});
  writeFileSync(
    'node_modules/.cache/jest/styles.json',
    JSON.stringify(styleData),
  );
};
