const plugin = require('tailwindcss/plugin');
const tokens = require('./src/theme/tokens.json');

const toKebabCase = name => name.replace(/_|(?=[A-Z])/g, '-').toLowerCase();

const toRgbChannels = hexColor =>
  hexColor
    .match(/\w{2}/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');

const createColorVariables = palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hexColor]) => [
      `--color-${toKebabCase(name)}`,
      toRgbChannels(hexColor),
    ]),
  );

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    // Each token is a CSS variable, so one class serves both schemes.
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...Object.fromEntries(
        Object.keys(tokens.light)
          .map(toKebabCase)
          .map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
    extend: {opacity: {tint: '0.14'}},
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': createColorVariables(tokens.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(tokens.dark),
        },
      }),
    ),
  ],
};
