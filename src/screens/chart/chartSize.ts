import type { ChartSize } from '../../chart/geometry';
import { SPACE } from '../../ui/theme';

const MIN_HEIGHT = 300;
const MAX_HEIGHT = 500;
const FONT_SIZE = 15;
const MAX_FONT_SIZE = 20;

/** The title, ranges, time in range, cursor label and tab bar, at normal text size. */
const SURROUNDING_HEIGHT = 324;

/** The chart takes half of the window, or less where the system's bars would hide its dates. */
export function computeChartSize(
  window: { width: number; height: number },
  textScale: number,
  systemBarsHeight: number,
): ChartSize {
  const freeHeight = window.height - systemBarsHeight - SURROUNDING_HEIGHT;
  return {
    width: window.width - 2 * SPACE.l,
    height: Math.max(Math.ceil(Math.min(window.height / 2, freeHeight, MAX_HEIGHT)), MIN_HEIGHT),
    fontSize: Math.min(Math.round(FONT_SIZE * Math.max(textScale, 1)), MAX_FONT_SIZE),
  };
}
