import { INR_SCALE } from '../diary/inr/reading';
import { getTargetRange, isSameRange, listRangePeriods } from '../diary/inr/targetRange';
import type { Inr, TargetRange } from '../diary/model';
import type { Trends } from '../diary/trends/trends';
import type { Localization } from '../i18n/localization';
import type { Rect } from './geometry';

/** The least vertical distance between the centres of two labels. */
export const LINE_HEIGHT_EMS = 1.2;

const MAX_INR_TICK_STEP_COUNT = 5;
const SIGN_FACTORS = { '>': 1.07, '<': 0.8 };

/** `y` is the centre of the text. A title or a limit of the target range is emphasised. */
export type AxisLabel = { text: string; y: number; style: 'tick' | 'title' | 'limit' };

type Panel = Pick<Rect, 'top' | 'bottom'> & { fontSize: number };

/** A reading with a sign is drawn beyond its number, and labelled with what the meter showed. */
export const getPlottedValue = ({ value, sign }: Inr): number =>
  sign ? value * SIGN_FACTORS[sign] : value;

function createValueScale(min: number, max: number, { top, bottom }: Panel) {
  const unitHeight = (bottom - top) / (max - min);
  return {
    getY: (value: number) => bottom - (value - min) * unitHeight,
    getValue: (y: number) => min + (bottom - y) / unitHeight,
  };
}

/** Of labels that would collide, keeps the one that comes first in `labels`. */
function removeCollisions(labels: readonly AxisLabel[], fontSize: number): AxisLabel[] {
  const keptLabels: AxisLabel[] = [];
  for (const label of labels) {
    if (keptLabels.every(({ y }) => Math.abs(y - label.y) > 1.1 * fontSize)) keptLabels.push(label);
  }
  return keptLabels;
}

const createTitle = (text: string, { top, fontSize }: Panel): AxisLabel => ({
  text,
  y: top - LINE_HEIGHT_EMS * fontSize,
  style: 'title',
});

function computeInrExtent({ readings, range }: Trends) {
  const values = readings.map(getPlottedValue);
  const periods = listRangePeriods(range);
  const lowerLimit = Math.min(INR_SCALE, ...periods.map(({ targetLow }) => targetLow));
  const upperLimit = Math.max(...periods.map(({ targetHigh }) => targetHigh));
  return {
    min: Math.floor(values.reduce((a, b) => Math.min(a, b), lowerLimit) / INR_SCALE),
    max: Math.ceil(values.reduce((a, b) => Math.max(a, b), upperLimit + 1) / INR_SCALE),
  };
}

/**
 * The limits that held at the start of the span are labelled on the left. If the range has changed
 * since, the latest limits are labelled on the right, where their lines end.
 */
export function computeInrAxis(trends: Trends, panel: Panel, { t, f }: Localization) {
  const { min, max } = computeInrExtent(trends);
  const scale = createValueScale(min, max, panel);
  if (trends.readings.length === 0) return { scale, ticks: [], leftLabels: [], rightLabels: [] };

  /** Moves the two labels apart if the band is lower than a line of text. */
  function createLimitLabels({ targetLow, targetHigh }: TargetRange): AxisLabel[] {
    const [lowY, highY] = [scale.getY(targetLow / INR_SCALE), scale.getY(targetHigh / INR_SCALE)];
    const offset = Math.max(lowY - highY, LINE_HEIGHT_EMS * panel.fontSize) / 2;
    const centre = Math.min(
      Math.max((lowY + highY) / 2, panel.top + offset),
      panel.bottom - offset,
    );
    return [
      { text: f.formatInrValue(targetLow), y: centre + offset, style: 'limit' },
      { text: f.formatInrValue(targetHigh), y: centre - offset, style: 'limit' },
    ];
  }

  const step = max - min > MAX_INR_TICK_STEP_COUNT ? 2 : 1;
  const ticks = [];
  for (let tick = max; tick >= min; tick -= step) ticks.push(tick);
  const tickLabels = ticks.map((tick): AxisLabel => ({
    text: f.formatInrValue(tick * INR_SCALE),
    y: scale.getY(tick),
    style: 'tick',
  }));
  const firstRange = getTargetRange(trends.range, trends.span.from);
  const leftLabels = [
    createTitle(t.inr.name, panel),
    ...createLimitLabels(firstRange),
    ...tickLabels,
  ];
  return {
    scale,
    ticks,
    leftLabels: removeCollisions(leftLabels, panel.fontSize),
    rightLabels: isSameRange(firstRange, trends.range) ? [] : createLimitLabels(trends.range),
  };
}

export function computeDoseAxis(trends: Trends, panel: Panel, { t, f }: Localization) {
  const { bars, readings, doseUnit } = trends;
  const highestDose = Math.max(1, ...bars.map((bar) => bar.taken + bar.unconfirmed));
  // Alone, the bars have the whole height, and an even maximum gives a whole number half way up.
  const step = readings.length > 0 ? 0.5 : 2;
  const max = step * Math.ceil(highestDose / step);
  const scale = createValueScale(0, max, panel);
  if (bars.length === 0) return { scale, ticks: [], labels: [] };

  const ticks = readings.length > 0 ? [max, 0] : [max, 0, max / 2];
  const labels = [
    createTitle(doseUnit === 'tablet' ? t.amounts.tabletsShort : t.amounts.mg, panel),
    ...ticks.map((tick): AxisLabel => ({
      text: f.formatNumber(tick),
      y: scale.getY(tick),
      style: 'tick',
    })),
  ];
  return { scale, ticks, labels: removeCollisions(labels, panel.fontSize) };
}
