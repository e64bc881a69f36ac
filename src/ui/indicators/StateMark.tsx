import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useEnvironment } from '../environment';
import type { ColourName } from '../theme';

const RING = 'M12 4a8 8 0 1 0 .01 0z';

// One path each, because a month draws thirty of them.
const SHAPES = {
  planned: RING,
  taken: 'M4 13l5.5 5.5L20 6',
  missed: 'M8 8.5a4 4 0 1 1 6 3.5c-1.3 .8-2 1.5-2 3M12 19.5v.1',
  notTaken: 'M6 6l12 12M18 6L6 18',
  skip: 'M6 12h12',
  none: '',
  differentAmount: 'M4 9h16M4 15h16M16 4L8 20',
  note: 'M5 4h14v11l-5 5H5zM9 9h6M9 13h3',
  reading: 'M12 3l5.2 7.5a6.4 6.4 0 1 1-10.4 0z',
  appointment: 'M6 21V4h13l-3 4.5 3 4.5H6',
};

type Mark = keyof typeof SHAPES;

const COLOURS: Partial<Record<Mark, ColourName>> = {
  planned: 'outline',
  taken: 'accent',
  differentAmount: 'attention',
  reading: 'accent',
  appointment: 'accent',
};

type Props = { state: Mark; size?: number };

/** A shape for each state, so that no state depends on colour alone. */
export const StateMark = memo(function StateMark({ state, size = 18 }: Props) {
  const { colours, largeText } = useEnvironment();
  const side = largeText ? size * 1.35 : size;
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d={SHAPES[state]}
        fill="none"
        stroke={colours[COLOURS[state] ?? 'soft']}
        strokeWidth={state === 'taken' ? 3.2 : 2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const BADGE_SIZE = 18;

/** The mark on a disc, at the right edge of its parent. Only an exception's disc is solid. */
export const StateBadge = memo(function StateBadge({ state, top }: { state: Mark; top: number }) {
  const { colours } = useEnvironment();
  const ink = colours[COLOURS[state] ?? 'soft'];
  const [fill, stroke] = state === 'taken' ? [colours.accentTint, ink] : [ink, colours.box];
  return (
    <Svg
      aria-hidden
      width={BADGE_SIZE}
      height={BADGE_SIZE}
      viewBox="-5 -5 34 34"
      style={{ position: 'absolute', top, right: 0, pointerEvents: 'none' }}
    >
      <Circle cx={12} cy={12} r={15.5} fill={fill} stroke={colours.box} strokeWidth={3} />
      <Path
        d={SHAPES[state]}
        fill="none"
        stroke={stroke}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
