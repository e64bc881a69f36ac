import { GREYSCALE } from '../../src/report/chartSection';
import { createPalette } from '../../src/screens/chart/palette';
import { PALETTES } from '../../src/ui/theme';
import { computeContrast } from '../support/contrast';

describe.each([
  ['light', { ...createPalette(PALETTES.light), surface: PALETTES.light.box }],
  ['dark', { ...createPalette(PALETTES.dark), surface: PALETTES.dark.box }],
  ['printed', { ...GREYSCALE, surface: '#ffffff' }],
])('the %s chart', (_name, palette) => {
  test.each([
    ['limit', 'band'],
    ['limit', 'surface'],
    ['inr', 'band'],
    ['outOfRange', 'band'],
    ['outOfRange', 'surface'],
    ['dose', 'surface'],
  ])('has a contrast of at least 3:1 for %s on %s', (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(3);
  });
});
