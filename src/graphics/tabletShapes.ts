import type { Measure } from '../diary/amounts/amount';
import type { Medicine } from '../diary/model';

/** Beyond this, counting drawn tablets is harder than reading the number. */
const MAX_DRAWN_COUNT = 8;

/** The side of the square that each piece is drawn in. */
export const PIECE_SIZE = 40;

const PLAIN_SHAPES = {
  // The score line is slanted, so that it cannot be read as a strength of 1.
  whole: { width: 40, outline: 'M20 2a18 18 0 1 0 .01 0z', score: 'M12 28l16-16' },
  half: { width: 22, outline: 'M20 2a18 18 0 0 0 0 36z', score: '' },
  quarter: { width: 22, outline: 'M20 11a18 18 0 0 0-18 18h18z', score: '' },
};

export type PieceKind = keyof typeof PLAIN_SHAPES;

/** Returns no pieces for a `count` that is too large or that quarters cannot make. */
export function listPieceKinds(count: number): PieceKind[] {
  const quarterCount = count * 4;
  if (!Number.isInteger(quarterCount) || count > MAX_DRAWN_COUNT) return [];
  const kinds = Array.from({ length: Math.floor(count) }, (): PieceKind => 'whole');
  if (quarterCount % 4 >= 2) kinds.push('half');
  if (quarterCount % 2 === 1) kinds.push('quarter');
  return kinds;
}

/** The pieces of `count` tablets as SVG paths, without a label. */
export const listPlainPieces = (count: number) =>
  listPieceKinds(count).map((kind) => PLAIN_SHAPES[kind]);

/** Only an amount entered in tablets is drawn: drawing mg as tablets would propose a combination. */
export const getDrawnTabletCount = (entered: Medicine, shown: Measure): number =>
  entered.unit === 'tablet' && shown.unit === 'tablet' ? shown.value : 0;
