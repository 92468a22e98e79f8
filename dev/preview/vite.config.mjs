import {transformAsync} from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

// Libraries publish their browser implementations in `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// nativewind and react-native-qrcode-svg publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

// ReanimatedSwipeable calls useAnimatedStyle without a dependency array, which requires this Babel plugin.
// App code passes dependency arrays, so the slow transform is limited to that library.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-gesture-handler\/.*\.js$/,
      code: /worklet|useAnimated|useDerivedValue/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result.code, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  plugins: [workletsPlugin],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss()]}},
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: '../../artifacts/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
  server: {host: '127.0.0.1', strictPort: true},
  preview: {host: '127.0.0.1', strictPort: true},
}));
