import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useEnvironment } from '../../ui/environment';
import { PALETTES, SURFACE_RADIUS } from '../../ui/theme';

/** The same in both themes, like the app's icon. */
const { accent, accentTint, box, line } = PALETTES.light;
const MINT = PALETTES.dark.accent;
const DAY_CENTRES = [76, 103, 130, 157, 184, 211, 238];
const TAKEN_DAY_COUNT = 4;
const TICK = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A pharmacy label with a tablet and a week of ticks. */
export function WelcomePicture() {
  const { largeText } = useEnvironment();
  return (
    <View
      aria-hidden
      style={{
        flexGrow: 1,
        minHeight: largeText ? 120 : 150,
        overflow: 'hidden',
        borderRadius: SURFACE_RADIUS,
        backgroundColor: accent,
      }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 200" style={{ position: 'absolute' }}>
        <Circle cx={290} cy={10} r={130} fill={MINT} opacity={0.12} />
        <Circle cx={20} cy={200} r={100} fill={MINT} opacity={0.08} />
        <G transform="rotate(-4 160 100)">
          <Rect x={48} y={34} width={218} height={136} rx={18} fill={box} />
          <Rect x={66} y={58} width={72} height={14} rx={7} fill={accent} />
          <Rect x={66} y={82} width={50} height={9} rx={4.5} fill={line} />
          <G
            fill={accentTint}
            stroke={accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Circle cx={184} cy={80} r={24} />
            <Path d="M184 64v32" strokeOpacity={0.35} />
          </G>
          {DAY_CENTRES.slice(0, TAKEN_DAY_COUNT).map((x) => (
            <G key={x}>
              <Circle cx={x} cy={140} r={11} fill={accent} />
              <Path d={`M${x - 5} 140l3.5 4 6.5-8`} stroke={box} strokeWidth={2.4} {...TICK} />
            </G>
          ))}
          {DAY_CENTRES.slice(TAKEN_DAY_COUNT).map((x) => (
            <Circle key={x} cx={x} cy={140} r={10} fill="none" stroke={line} strokeWidth={2} />
          ))}
          <Circle cx={258} cy={46} r={28} fill={MINT} stroke={accent} strokeWidth={5} />
          <Path d="M246 46l8.5 9.5 15.5-18" stroke={accent} strokeWidth={5} {...TICK} />
        </G>
      </Svg>
    </View>
  );
}
