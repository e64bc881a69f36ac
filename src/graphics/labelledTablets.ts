import { AMOUNT_SCALE } from '../diary/amounts/amount';
import type { CombinationPart, Profile, TabletColour } from '../diary/model';
import { getTabletColour } from '../diary/supply/strengths';
import { listPieceKinds, type PieceKind } from './tabletShapes';

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** The same in light, dark and print. `ink` has a contrast of 7:1 on `fill`. */
export const TABLET_PAINTS: Record<TabletColour | 'none', { fill: string; ink: string }> = {
  none: { fill: '#DDE3DF', ink: BLACK },
  white: { fill: WHITE, ink: BLACK },
  beige: { fill: '#E3CDA4', ink: BLACK },
  yellow: { fill: '#FBE25C', ink: BLACK },
  orange: { fill: '#FFB271', ink: BLACK },
  pink: { fill: '#F9AFCB', ink: BLACK },
  red: { fill: '#B01419', ink: WHITE },
  purple: { fill: '#C9B0F0', ink: BLACK },
  blue: { fill: '#86BCF7', ink: BLACK },
  teal: { fill: '#63D2CC', ink: BLACK },
  green: { fill: '#9ED67C', ink: BLACK },
  brown: { fill: '#794A22', ink: WHITE },
};

/** Beyond this, counting drawn pieces is harder than reading the numbers. */
const MAX_PIECE_COUNT = 12;

/** The width of a bold digit, in em. A decimal separator takes half of it. */
const DIGIT_WIDTH = 0.58;

/** `rest` outlines what is missing from a whole tablet. The label is centred on `x`, with baseline `y`. */
const SHAPES = {
  whole: {
    outline: 'M1 20a19 19 0 0 1 38 0a19 19 0 0 1-38 0z',
    rest: null,
    label: { x: 20, y: 22.5, maxWidth: 28, maxFontSize: 19 },
  },
  half: {
    outline: 'M1 20a19 19 0 0 1 38 0z',
    rest: 'M1 20a19 19 0 0 0 38 0',
    label: { x: 20, y: 17, maxWidth: 21, maxFontSize: 16 },
  },
  quarter: {
    outline: 'M1 20a19 19 0 0 1 19-19v19z',
    rest: 'M20 1a19 19 0 1 1-19 19',
    label: { x: 12, y: 17.5, maxWidth: 13.5, maxFontSize: 14 },
  },
} satisfies Record<PieceKind, unknown>;

/** Only a whole tablet has room for the unit beneath its strength. */
export const UNIT_LABEL = { x: 20, y: 32.5, fontSize: 10 };

/** The pieces of `parts`, each with its strength as a label. Empty unless all can be drawn. */
export function listLabelledPieces(
  parts: readonly CombinationPart[],
  profile: Profile,
  formatNumber: (value: number) => string,
) {
  const piecesByPart = parts.map(({ strength, count }) => {
    const text = formatNumber(strength / AMOUNT_SCALE);
    const textWidth = DIGIT_WIDTH * (text.length - (strength % AMOUNT_SCALE === 0 ? 0 : 0.5));
    const paint = TABLET_PAINTS[getTabletColour(profile, strength) ?? 'none'];
    return listPieceKinds(count / AMOUNT_SCALE).map((kind) => {
      const { outline, rest, label } = SHAPES[kind];
      const fontSize = Math.min(label.maxFontSize, label.maxWidth / textWidth);
      return { ...paint, outline, rest, label: { text, x: label.x, y: label.y, fontSize } };
    });
  });
  const pieces = piecesByPart.flat();
  const isComplete = piecesByPart.every(({ length }) => length > 0);
  return isComplete && pieces.length <= MAX_PIECE_COUNT ? pieces : [];
}

export type LabelledPiece = ReturnType<typeof listLabelledPieces>[number];
