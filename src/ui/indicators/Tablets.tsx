import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { TabletColour } from '../../diary/model';
import { TABLET_PAINTS } from '../../graphics/labelledTablets';
import { listPlainPieces, PIECE_SIZE } from '../../graphics/tabletShapes';
import { useEnvironment } from '../environment';
import { Row } from '../layout';

export const Tablets = memo(function Tablets({
  count,
  zoom = 1,
  colour,
}: {
  count: number;
  zoom?: number;
  colour?: TabletColour | null;
}) {
  const { colours } = useEnvironment();
  const pieces = listPlainPieces(count);
  const scale = zoom * (pieces.length > 2 ? 0.9 : 1.3);
  return (
    <Row wraps gap="xs" aria-hidden>
      {pieces.map(({ width, outline, score }, index) => (
        <Svg
          key={index}
          width={width * scale}
          height={PIECE_SIZE * scale}
          viewBox={`0 0 ${width} ${PIECE_SIZE}`}
        >
          <Path
            d={outline}
            fill={colour ? TABLET_PAINTS[colour].fill : colours.tablet}
            stroke={colours.soft}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
          {/* At full strength, the score would make a whole tablet look like a prohibition sign. */}
          {score ? (
            <Path
              d={score}
              stroke={colours.outline}
              strokeOpacity={0.4}
              strokeWidth={2}
              strokeLinecap="round"
            />
          ) : null}
        </Svg>
      ))}
    </Row>
  );
});
