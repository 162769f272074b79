import {DARK_COLORS, LIGHT_COLORS, TONE_COLORS} from '@/shared/theme/colors';

const SURFACES = ['background', 'card', 'inset', 'fill'];
const COLOR_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accentText'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ...Object.values(TONE_COLORS).map(({text, tint}) => [text, tint]),
  ...['accent', 'header', 'ownBubble', 'unsentBubble'].map(surface => [
    'onAccent',
    surface,
  ]),
  ['textInverse', 'textPrimary'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, surface) => {
      const luminances = [colors[text], colors[surface]].map(
        calculateLuminance,
      );
      expect(
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
