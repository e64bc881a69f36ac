import type { Measure } from '../diary/amounts/amount';
import type { Medicine } from '../diary/model';

/** Beyond this, counting drawn tablets is harder than reading the number. */
const MOST_PIECES = 8;

/** The side of the square that each piece is drawn in. */
export const PIECE_SIZE = 40;

const WHOLE_TABLET = { width: 40, outline: 'M20 2a18 18 0 1 0 .01 0zM20 11v18' };
const HALF_TABLET = { width: 22, outline: 'M20 2a18 18 0 0 0 0 36z' };
const QUARTER_TABLET = { width: 22, outline: 'M20 11a18 18 0 0 0-18 18h18z' };

/** The pieces to put in the hand, as SVG paths. None for a count that quarters cannot make. */
export function tabletPieces(count: number): { width: number; outline: string }[] {
  const quarters = count * 4;
  if (!Number.isInteger(quarters) || count > MOST_PIECES) return [];
  return [
    ...Array.from({ length: Math.floor(count) }, () => WHOLE_TABLET),
    ...(quarters % 4 >= 2 ? [HALF_TABLET] : []),
    ...(quarters % 2 === 1 ? [QUARTER_TABLET] : []),
  ];
}

/** Only an amount entered in tablets is drawn: drawing mg as tablets would propose a combination. */
export const getDrawnTabletCount = (entered: Medicine, shown: Measure): number =>
  entered.unit === 'tablet' && shown.unit === 'tablet' ? shown.value : 0;
