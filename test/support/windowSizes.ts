import assert from 'node:assert/strict';

/** Portrait windows of common phones, in dp. */
const HEIGHTS_BY_WIDTH = { 320: 568, 360: 740, 390: 844, 430: 932 };

export function getWindowSize(width) {
  const height = HEIGHTS_BY_WIDTH[width];
  assert(height, `width is ${width}, but must be one of: ${Object.keys(HEIGHTS_BY_WIDTH)}`);
  return { width, height };
}
