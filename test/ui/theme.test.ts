import { TABLET_PAINTS } from '../../src/graphics/labelledTablets';
import { PALETTES } from '../../src/ui/theme';
import { computeContrast } from '../support/contrast';

const COLOUR_PAIRS = [
  ['onAccent', 'accent'],
  ...['text', 'soft', 'accent', 'attention', 'danger'].flatMap((foreground) =>
    ['ground', 'box', 'inset', 'pressed', 'accentTint', 'attentionTint', 'dangerTint'].map(
      (background) => [foreground, background],
    ),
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
