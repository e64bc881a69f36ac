import { measureText, wrapText } from '../graphics/textLayout';
import type { AlertCardItem } from '../i18n/formats/alertCardFormats';

// All lengths are in points.
export const LINE_HEIGHT_RATIO = 1.15;
export const LABEL_FONT_SIZE = 8;
export const ITEM_GAP = 3;
const MAX_FONT_SIZE = 11;
const MIN_FONT_SIZE = 8;
const FONT_SIZE_STEP = 0.5;
const ELLIPSIS = '…';

export type TextBlock = { text: string; fontSize: number; lines: string[] };

const measureBlock = ({ lines, fontSize }: TextBlock) =>
  lines.length * fontSize * LINE_HEIGHT_RATIO;

/** No-break spaces keep a phone number or an amount on one line. */
const joinDigitGroups = (text: string) =>
  text.replace(/\s+/g, ' ').replace(/(?<=[\d)/-]) (?=[\d(/-])/g, '\u00a0');

function createBlock(text: string, fontSize: number, width: number): TextBlock {
  return { text, fontSize, lines: wrapText(text, width / fontSize) };
}

/** Starts at the largest size at which no word or number has to be split. */
function createInitialBlock(value: string, width: number): TextBlock {
  const text = joinDigitGroups(value);
  const longestWordEms = text.split(' ').reduce((max, word) => Math.max(max, measureText(word)), 0);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.max(MIN_FONT_SIZE, Math.floor(width / longestWordEms)),
  );
  return createBlock(text, fontSize, width);
}

/** Returns `block` in smaller type or, at the smallest size, without its last line. */
function shrinkBlock(block: TextBlock, width: number): TextBlock {
  const { text, fontSize } = block;
  if (fontSize > MIN_FONT_SIZE) return createBlock(text, fontSize - FONT_SIZE_STEP, width);
  const [lastLine = ''] = wrapText(
    block.lines.at(-2) ?? '',
    width / fontSize - measureText(ELLIPSIS),
  );
  return { ...block, lines: [...block.lines.slice(0, -2), lastLine.trimEnd() + ELLIPSIS] };
}

/** Breaks the values of `items` into lines that fit `width` and `height`. The longest shrinks first. */
export function layOutCardSide(items: readonly AlertCardItem[], width: number, height: number) {
  const laidOutItems = items.map(({ label, values }) => ({
    label,
    blocks: values.map((value) => createInitialBlock(value, width)),
  }));
  const blocks = laidOutItems.flatMap((item) => item.blocks);
  const availableHeight = height - items.length * (LABEL_FONT_SIZE * LINE_HEIGHT_RATIO + ITEM_GAP);
  while (blocks.reduce((sum, block) => sum + measureBlock(block), 0) > availableHeight) {
    const longestBlock = blocks.reduce((a, b) => (b.lines.length > a.lines.length ? b : a));
    if (longestBlock.lines.length === 1)
      throw new Error(`items need more than a height of ${height} pt`);
    Object.assign(longestBlock, shrinkBlock(longestBlock, width));
  }
  return laidOutItems;
}
