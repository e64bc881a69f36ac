import { useState } from 'react';
import { Pressable, Text } from 'react-native';

/** The benchmark's floor for a tap: it redraws one line of text. */
export function TapBaseline() {
  const [tapCount, setTapCount] = useState(0);
  return (
    <Pressable role="button" onPress={() => setTapCount(tapCount + 1)}>
      <Text testID={`tap-${tapCount}`}>Taps: {tapCount}</Text>
    </Pressable>
  );
}
