import assert from 'node:assert/strict';

/** Portrait windows of common phones, in dp. */
const HEIGHTS_BY_WIDTH = { 320: 568, 360: 740, 390: 844, 430: 932 };

export function getWindowSize(width) {
  const height = HEIGHTS_BY_WIDTH[width];
  assert(height, `width is ${width}, but must be one of: ${Object.keys(HEIGHTS_BY_WIDTH)}`);
  return { width, height };
}

/** The system bars of the same phones. The one at 360 dp has a camera cutout and three buttons. */
const INSETS_BY_WIDTH = {
  320: { top: 20, bottom: 0 },
  360: { top: 36, bottom: 48 },
  390: { top: 47, bottom: 34 },
  430: { top: 59, bottom: 34 },
};

export const getSafeAreaInsets = (width) => INSETS_BY_WIDTH[width];
