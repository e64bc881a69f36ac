import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { PIECE_SIZE, tabletPieces } from '../graphics/tabletShapes';
import { useEnvironment } from './environment';
import { Row } from './layout';

export const Tablets = memo(function Tablets({
  count,
  zoom = 1,
}: {
  count: number;
  zoom?: number;
}) {
  const { colours } = useEnvironment();
  const pieces = tabletPieces(count);
  const scale = zoom * (pieces.length > 2 ? 0.9 : 1.3);
  return (
    <Row wraps gap="xs" aria-hidden>
      {pieces.map(({ width, outline }, index) => (
        <Svg
          key={index}
          width={width * scale}
          height={PIECE_SIZE * scale}
          viewBox={`0 0 ${width} ${PIECE_SIZE}`}
        >
          <Path
            d={outline}
            fill={colours.tablet}
            stroke={colours.soft}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      ))}
    </Row>
  );
});
