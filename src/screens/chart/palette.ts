import type { ChartPalette } from '../../chart/legend';
import type { Colours } from '../../ui/theme';

export const createPalette = (colours: Colours): ChartPalette => ({
  text: colours.soft,
  grid: colours.line,
  band: colours.accentTint,
  limit: colours.chartLimit,
  inr: colours.accent,
  outOfRange: colours.attentionMark,
  outOfRangeText: colours.attention,
  dose: colours.chartDose,
});
