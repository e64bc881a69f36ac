import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { CombinationPart } from '../../diary/model';
import { type LabelledPiece, listLabelledPieces, UNIT_LABEL } from '../../graphics/labelledTablets';
import { PIECE_SIZE } from '../../graphics/tabletShapes';
import { useEnvironment } from '../../ui/environment';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useProfile } from '../state/store';

const MAX_ZOOM = 1.25;

function Piece({ piece, size }: { piece: LabelledPiece; size: number }) {
  const { colours, localization } = useEnvironment();
  const { outline, showsUnit, fill, ink } = piece;
  const { text, ...labelLayout } = piece.label;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${PIECE_SIZE} ${PIECE_SIZE}`}>
      <Path
        d={outline}
        fill={fill}
        stroke={colours.text}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      <SvgText {...labelLayout} fill={ink} fontWeight="700" textAnchor="middle">
        {text}
      </SvgText>
      {showsUnit && (
        <SvgText {...UNIT_LABEL} fill={ink} fontWeight="600" textAnchor="middle">
          {localization.t.amounts.mg}
        </SvgText>
      )}
    </Svg>
  );
}

type Props = { parts: readonly CombinationPart[]; size?: number };

/** Hidden from screen readers, so the text beside it must name the tablets. */
function LabelledTablets({ parts, size = 60 }: Props) {
  const { textScale, localization } = useEnvironment();
  const pieces = listLabelledPieces(parts, useProfile(), localization.f.formatNumber);
  const zoom = Math.min(Math.max(textScale, 1), MAX_ZOOM);
  return (
    <Row wraps aria-hidden>
      {pieces.map((piece, index) => (
        <Piece key={index} piece={piece} size={size * zoom} />
      ))}
    </Row>
  );
}

export const StrengthIcon = ({ strength }: { strength: number }) => (
  <LabelledTablets parts={[{ strength, count: AMOUNT_SCALE }]} size={48} />
);

export function CombinationView({ parts }: Pick<Props, 'parts'>) {
  const { f } = useEnvironment().localization;
  return (
    <Row wraps gap="m" style={{ rowGap: SPACE.xs }}>
      <LabelledTablets parts={parts} />
      <Text variant="heading">{f.formatTablets(parts)}</Text>
    </Row>
  );
}
