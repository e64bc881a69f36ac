import assert from 'node:assert/strict';

import { matchesText } from '../queries';
import { computeLayout } from './computeLayout';

/** Returns those of `matchers` whose first matching text is not wholly in view before scrolling. */
export async function listTextsOutOfView(matchers) {
  const { boxes } = await computeLayout();
  const viewport = boxes.find(({ view }) => view.testId === 'scroll');
  return matchers.filter((matcher) => {
    const box = boxes.find(({ view }) => view.text !== null && matchesText(view.text, matcher));
    assert(box, `No text matches "${matcher}"`);
    return box.y + box.height > viewport.y + viewport.height;
  });
}

export async function measureFrame(testId) {
  const { boxes } = await computeLayout();
  const { x, y, width, height } = boxes.find(({ view }) => view.testId === testId);
  return { x, y, width, height };
}

export const getBottom = ({ y, height }) => y + height;

export const findBoxes = async (testId) =>
  (await computeLayout()).boxes.filter(({ view }) => view.testId === testId);

export const findTextBoxes = async (matcher) =>
  (await computeLayout()).boxes.filter(({ view }) => view.text && matchesText(view.text, matcher));

/** Returns the distance from `box` to the bottom edge of the screen's scroll view, unscrolled. */
export async function measureSpaceBelow(box) {
  const [viewport] = await findBoxes('scroll');
  return getBottom(viewport) - getBottom(box);
}
