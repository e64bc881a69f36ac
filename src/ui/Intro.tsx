import { View } from 'react-native';

import { createStylesHook, useEnvironment } from './environment';
import { type Glyph, Icon } from './Icon';
import { Box } from './layout';
import { Hint, Text } from './Text';
import { SPACE } from './theme';

type Props = { glyph: Glyph; message: string; hint?: string };

/** Says what a screen is for, at its top. */
export function Intro({ glyph, message, hint }: Props) {
  const styles = useStyles();
  const { largeText } = useEnvironment();
  return (
    <Box>
      {!largeText && (
        <View style={styles.tile}>
          <Icon glyph={glyph} colour="onAccent" size={30} />
        </View>
      )}
      <Text variant="label">{message}</Text>
      {hint ? <Hint>{hint}</Hint> : null}
    </Box>
  );
}

const useStyles = createStylesHook((colours) => ({
  tile: {
    alignSelf: 'flex-start',
    marginBottom: SPACE.xs,
    padding: SPACE.m,
    borderRadius: SPACE.l,
    backgroundColor: colours.accent,
  },
}));
