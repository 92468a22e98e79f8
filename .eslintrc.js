const TEST_FILES = ['*.test.{js,ts,tsx}'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/jest/**'],
  message: 'Production code must not import development or test code.',
};

/** Forbids `files` to import development code or anything in `directories`. */
const restrictImports = (files, directories) => ({
  files,
  excludedFiles: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          DEV_IMPORTS,
          ...directories.map(directory => ({
            group: [`**/${directory}/**`],
            message:
              'Imports run one way: screens -> features -> api and services.',
          })),
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android/',
    '/artifacts/',
    '/ios/',
    '/server/',
    '/src/api/generated/',
  ],
  overrides: [
    restrictImports(['./index.js'], []),
    restrictImports(['./App.tsx', 'src/**'], ['services/native']),
    restrictImports(
      ['features/**', 'redux/**', 'src/hooks/**'],
      ['screens', 'navigation', 'services/native'],
    ),
    restrictImports(
      ['src/{components,theme,utils}/**'],
      ['screens', 'features', 'redux', 'services/native'],
    ),
    restrictImports(
      ['src/{api,services}/**'],
      ['screens', 'navigation', 'features', 'redux'],
    ),
    {files: ['jest/**'], env: {jest: true, node: true}},
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['dev/preview/**', 'e2e/**'], env: {browser: true}},
  ],
};
