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

/**
 * The label is centred on `x`, with baseline `y`. The missing part of a piece has no outline,
 * which would make a white half look whole.
 */
const SHAPES = {
  whole: {
    outline: 'M1 20a19 19 0 0 1 38 0a19 19 0 0 1-38 0z',
    label: { x: 20, y: 22.5, maxWidth: 27, maxFontSize: 19 },
  },
  half: {
    outline: 'M1 30a19 19 0 0 1 38 0z',
    label: { x: 20, y: 27.2, maxWidth: 22, maxFontSize: 17 },
  },
  quarter: {
    outline: 'M8 31a23 23 0 0 1 23-23v23z',
    label: { x: 21.5, y: 28, maxWidth: 16.5, maxFontSize: 17 },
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
      const { outline, label } = SHAPES[kind];
      const fontSize = Math.min(label.maxFontSize, label.maxWidth / textWidth);
      return {
        ...paint,
        outline,
        showsUnit: kind === 'whole',
        label: { text, x: label.x, y: label.y, fontSize },
      };
    });
  });
  const pieces = piecesByPart.flat();
  const isComplete = piecesByPart.every(({ length }) => length > 0);
  return isComplete && pieces.length <= MAX_PIECE_COUNT ? pieces : [];
}

export type LabelledPiece = ReturnType<typeof listLabelledPieces>[number];
