import {CATEGORIES} from './categories';
import tokens from './tokens.json';

const TINTED_COLORS = [
  'accentForeground',
  'warning',
  'danger',
  'success',
  ...CATEGORIES,
];

const parseChannels = hexColor =>
  hexColor.match(/\w{2}/g).map(channel => parseInt(channel, 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of `textColor` on `surfaceColor` tinted with `textColor`. */
function getContrast(textColor, surfaceColor, tintOpacity) {
  const text = parseChannels(textColor);
  const surface = parseChannels(surfaceColor).map(
    (channel, index) => channel + (text[index] - channel) * tintOpacity,
  );
  const luminances = [getLuminance(text), getLuminance(surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(tokens))('%s scheme', (_, colors) => {
  test.each(['background', 'surface'])(
    'coloured text reaches 4.5:1 on its own tint over %s',
    surface => {
      const failingColors = TINTED_COLORS.filter(
        name => getContrast(colors[name], colors[surface], 0.14) < 4.5,
      );

      expect(failingColors).toEqual([]);
    },
  );

  test.each([
    ['foregroundSecondary', 'background'],
    ['foregroundSecondary', 'surfaceRaised'],
    ['onAccent', 'accent'],
  ])('%s reaches 4.5:1 on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface], 0)).toBeGreaterThan(4.5);
  });
});
