import { TABLET_PAINTS } from '../../src/graphics/labelledTablets';
import { PALETTES } from '../../src/ui/theme';

/** WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(colour) {
  const [red, green, blue] = [...Buffer.from(colour.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colours) {
  const [darker, lighter] = colours.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const COLOUR_PAIRS = [
  ['onAccent', 'accent'],
  ...['text', 'soft', 'accent', 'attention', 'danger'].flatMap((foreground) =>
    ['ground', 'box', 'pressed', 'accentTint', 'attentionTint', 'dangerTint'].map((background) => [
      foreground,
      background,
    ]),
  ),
];

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test.each(COLOUR_PAIRS)(
    'has a contrast of at least 7:1 for %s on %s',
    (foreground, background) => {
      expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(7);
    },
  );
});

test.each(Object.entries(TABLET_PAINTS))(
  'the strength on a tablet of colour %s has a contrast of at least 7:1',
  (_colour, { fill, ink }) => {
    expect(computeContrast(fill, ink)).toBeGreaterThanOrEqual(7);
  },
);
