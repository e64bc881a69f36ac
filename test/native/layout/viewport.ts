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
