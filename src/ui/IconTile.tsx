import { View } from 'react-native';

import { useEnvironment } from './environment';
import { type Glyph, Icon } from './Icon';

export const ICON_TILE_SIZE = 36;

export type Tone = 'accent' | 'attention' | 'danger';

export function IconTile({ glyph, tone = 'accent' }: { glyph: Glyph; tone?: Tone }) {
  const { colours } = useEnvironment();
  return (
    <View
      style={{
        width: ICON_TILE_SIZE,
        height: ICON_TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 11,
        backgroundColor: colours[`${tone}Tint`],
      }}
    >
      <Icon glyph={glyph} colour={tone} size={20} />
    </View>
  );
}
