import { listRangePeriods } from '../diary/inr/targetRange';
import type { Trends } from '../diary/trends/trends';
import { formatRangePeriod } from '../i18n/formats/rangeFormats';
import type { Localization } from '../i18n/localization';

export type ChartPalette = Record<
  'text' | 'grid' | 'band' | 'limit' | 'inr' | 'outOfRange' | 'outOfRangeText' | 'dose',
  string
>;

/** `symbol` is echarts' name for the shape that `path` draws in the legend, in a 12 × 12 box. */
export const MARKERS = {
  in: { symbol: 'circle', colour: 'inr', path: 'M1 6a5 5 0 0 0 10 0a5 5 0 0 0-10 0z' },
  high: { symbol: 'triangle', colour: 'outOfRange', path: 'M6 0l6 12H0z' },
  low: { symbol: 'diamond', colour: 'outOfRange', path: 'M6 0l6 6-6 6-6-6z' },
  differentAmount: { symbol: 'rect', colour: 'text', path: 'M2 2h8v8H2z' },
  target: { colour: 'band', path: 'M0 0h12v12H0z' },
  taken: { colour: 'dose', path: 'M4 0h4v12H4z' },
  unconfirmed: { colour: 'dose', path: 'M4 0h4v12H4z' },
  note: { colour: 'text', path: 'M0 4h12v4H0z' },
} as const;

/** With more readings than this, in-range markers would overlap, so only the line shows them. */
const MAX_MARKED_READING_COUNT = 60;

export const hasDenseReadings = ({ readings }: Trends): boolean =>
  readings.length > MAX_MARKED_READING_COUNT;

type LegendLabel = [keyof typeof MARKERS, string | false];

/** The legend is drawn outside the canvas, where text wraps and has font fallback. */
export function listLegendItems(trends: Trends, palette: ChartPalette, localization: Localization) {
  const { t } = localization;
  const { bars, readings } = trends;
  const hasReadings = readings.length > 0;
  const labels: LegendLabel[] = [
    ...listRangePeriods(trends.range).map((period): LegendLabel => [
      'target',
      hasReadings && t.inr.target(formatRangePeriod(period, localization)),
    ]),
    ['in', hasReadings && !hasDenseReadings(trends) && t.inr.positions.in],
    ['high', hasReadings && t.inr.positions.high],
    ['low', hasReadings && t.inr.positions.low],
    ['taken', bars.length > 0 && t.states.taken],
    ['unconfirmed', bars.some((bar) => bar.unconfirmed > 0) && t.states.notConfirmed],
    ['differentAmount', bars.some((bar) => bar.hasDifferentAmount) && t.states.differentAmount],
    ['note', trends.noteSpans.length > 0 && t.states.hasNote],
  ];
  return labels.flatMap(([marker, label]) => {
    const { colour, path } = MARKERS[marker];
    const stroke = palette[marker === 'target' ? 'limit' : colour];
    const fill = marker === 'unconfirmed' ? 'none' : palette[colour];
    return label ? [{ label, path, fill, stroke }] : [];
  });
}

/** Says what the axes and bars stand for, and which span has no bars. */
export function formatChartCaption(trends: Trends, { t, f }: Localization): string {
  const { readings, bars, grouping, doseUnit, doseDrug, span, incomparableThrough } = trends;
  const unit = f.formatUnit({ value: 2, unit: doseUnit, isFormerTablets: trends.isFormerTablets });
  const sentences = [
    readings.length > 0 && t.chart.line,
    bars.length > 0 && t.chart.bars[grouping](doseDrug ? `${unit} (${doseDrug})` : unit),
    incomparableThrough &&
      t.chart.incomparable(f.formatSpan({ from: span.from, to: incomparableThrough })),
  ];
  return sentences.filter(Boolean).join(' ');
}
