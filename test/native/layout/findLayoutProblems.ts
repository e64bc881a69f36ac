import { Dimensions } from 'react-native';

import { computeLayout } from './computeLayout';

const TOLERANCE_DP = 1;

/** One fault displaces many boxes, so only the first few of each kind are reported. */
const MAX_REPORTED_COUNT = 4;

const formatFrame = ({ x, y, width, height }) =>
  `${Math.round(width)} × ${Math.round(height)} at ${Math.round(x)}, ${Math.round(y)}`;

const formatBox = (box) => `${box.view.describe()} is ${formatFrame(box)}`;

const haveSameFrame = (a, b) =>
  ['x', 'y', 'width', 'height'].every((key) => Math.abs(a[key] - b[key]) <= TOLERANCE_DP);

/** Lays out what is rendered now, at the window's current size. */
export async function findLayoutProblems() {
  const { boxes, standardBoxes } = await computeLayout();
  const windowWidth = Dimensions.get('window').width;
  const overflows = boxes
    .filter(({ x, width }) => x < -TOLERANCE_DP || x + width > windowWidth + TOLERANCE_DP)
    .map((box) => `outside the window: ${formatBox(box)}`);
  const emptyControls = boxes
    .filter(({ view, width, height }) => view.isControl && Math.min(width, height) < TOLERANCE_DP)
    .map((box) => `control has no size: ${formatBox(box)}`);
  const errataDifferences = boxes
    .map((box, index) => [box, standardBoxes[index]])
    .filter(([box, standardBox]) => !haveSameFrame(box, standardBox))
    .map(
      ([box, standardBox]) =>
        `depends on errata: ${formatBox(box)}, but ${formatFrame(standardBox)} without them`,
    );
  return [overflows, emptyControls, errataDifferences].flatMap((problems) =>
    problems.slice(0, MAX_REPORTED_COUNT),
  );
}
