import { INR_SCALE } from '../diary/inr/reading';
import { getTargetRange } from '../diary/inr/targetRange';
import { averageByDay } from '../diary/inr/timeInRange';
import type { Reading } from '../diary/model';
import { fromDayIndex } from '../diary/time/day';
import type { Trends } from '../diary/trends/trends';
import { measureText } from '../graphics/textLayout';
import type { Localization } from '../i18n/localization';
import {
  containsRect,
  createRect,
  crossesRect,
  hasIntersection,
  type Point,
  type Rect,
} from './geometry';
import type { ChartLayout } from './layout';
import { getPlottedValue } from './valueAxes';

/** With less width for each reading, only those with a sign are labelled. */
const MIN_EMS_PER_READING = 1.8;
const MARKER_EMS = 0.9;
const CLEARANCE_EMS = 2;
const LABEL_HEIGHT_EMS = 1.15;
/** Bounds the search, which is quadratic. No chart has room for more labels. */
const MAX_LABEL_COUNT = 40;

/** Where a label may lie from its marker, in order of preference. */
const DIRECTIONS = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: -0.7, y: -1 },
  { x: 0.7, y: -1 },
  { x: -0.7, y: 1 },
  { x: 0.7, y: 1 },
  { x: -1.1, y: 0 },
  { x: 1.1, y: 0 },
];

/** `offset` leads from the marker to the centre of the text. */
type ReadingLabel = { reading: Reading; text: string; offset: Point; rect: Rect };

/**
 * Puts each value beside its marker, clear of other labels, markers and lines, or else leaves it out.
 * Signed readings choose first and may cross a line. The others follow, newest first.
 */
export function positionReadingLabels(
  { readings, range }: Trends,
  { size: { fontSize }, plot, dayScale, leftAxis }: ChartLayout,
  { f }: Localization,
): ReadingLabel[] {
  const getY = (value: number) => leftAxis.scale.getY(value / INR_SCALE);
  const isSparse = readings.length * MIN_EMS_PER_READING * fontSize <= plot.right - plot.left;
  const markers = [
    ...readings.filter(({ sign }) => isSparse && !sign),
    ...readings.filter(({ sign }) => sign),
  ]
    .reverse()
    .slice(0, MAX_LABEL_COUNT)
    .map((reading) => ({
      reading,
      x: dayScale.getX(reading.date),
      y: getY(getPlottedValue(reading)),
    }));
  const markerSize = MARKER_EMS * fontSize;
  const linePoints = averageByDay(
    isSparse ? readings.map((reading) => ({ ...reading, value: getPlottedValue(reading) })) : [],
  ).map(({ dayIndex, value }) => ({ x: dayScale.getX(fromDayIndex(dayIndex)), y: getY(value) }));

  function crossesLine(rect: Rect, { date }: Reading) {
    const { targetLow, targetHigh } = getTargetRange(range, date);
    if ([targetLow, targetHigh].map(getY).some((y) => rect.top < y && y < rect.bottom)) return true;
    return linePoints.some((start, index) => {
      const end = linePoints[index + 1];
      return end && crossesRect(start, end, rect);
    });
  }

  const labels: ReadingLabel[] = [];

  /** A label close to a second marker could be read as its value. */
  function isFree(rect: Rect, reading: Reading) {
    const clearance = reading.sign ? markerSize : CLEARANCE_EMS * fontSize;
    const obstacles = [
      ...labels.map((label) => label.rect),
      ...markers
        .filter((marker) => marker.reading !== reading)
        .map((marker) => createRect(marker, clearance, clearance)),
    ];
    return containsRect(plot, rect) && !obstacles.some((other) => hasIntersection(rect, other));
  }

  for (const { reading, x, y } of markers) {
    const text = f.formatInr(reading);
    const [width, height] = [measureText(`${text} `) * fontSize, LABEL_HEIGHT_EMS * fontSize];
    const candidates = DIRECTIONS.map((direction) => {
      const offset = {
        x: (direction.x * (width + markerSize)) / 2,
        y: (direction.y * (height + markerSize + 1)) / 2,
      };
      const rect = createRect({ x: x + offset.x, y: y + offset.y }, width, height);
      return { reading, text, offset, rect };
    }).filter(({ rect }) => isFree(rect, reading));
    const label =
      candidates.find(({ rect }) => !crossesLine(rect, reading)) ?? (reading.sign && candidates[0]);
    if (label) labels.push(label);
  }
  return labels;
}
