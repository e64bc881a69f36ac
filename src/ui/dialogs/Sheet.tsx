import { type ReactNode, useMemo, useState } from 'react';
import { Animated, KeyboardAvoidingView, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../environment';
import { BackgroundContext } from '../surface';
import { CAPSULE_RADIUS, SPACE } from '../theme';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { useEntrance } from '../useEntrance';

const ENTRANCE_DISTANCE = 96;
const DISMISS_DISTANCE = 72;

type Props = { onDismiss: () => void; children: ReactNode };

/** Rises from the bottom edge. A tap outside it, or a pull on its handle, calls `onDismiss`. */
export function Sheet({ onDismiss, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const guardStyle = useDoubleTapGuard('opened');
  const progress = useEntrance();
  const [dragDistance] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    Animated.add(
      dragDistance,
      progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRANCE_DISTANCE, 0] }),
    ),
  );
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => dragDistance.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_event, { dy }) =>
          dy > DISMISS_DISTANCE ? onDismiss() : dragDistance.setValue(0),
        onPanResponderTerminate: () => dragDistance.setValue(0),
      }),
    [dragDistance, onDismiss],
  );
  const placement = {
    marginTop: top + SPACE.l,
    paddingBottom: bottom,
    transform: [{ translateY }],
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        testID="sheet-backdrop"
        style={[StyleSheet.absoluteFill, guardStyle]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <Animated.View style={[styles.panel, placement]}>
        <View collapsable={false} style={[styles.content, guardStyle]}>
          <View style={styles.handleArea} {...panHandlers}>
            <View style={styles.handle} />
          </View>
          <BackgroundContext value="box">{children}</BackgroundContext>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colours) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: CAPSULE_RADIUS,
    borderTopRightRadius: CAPSULE_RADIUS,
    backgroundColor: colours.box,
  },
  content: { flexShrink: 1 },
  handleArea: { height: 28, alignItems: 'center', paddingTop: SPACE.s },
  handle: { width: 40, height: 5, borderRadius: 3, backgroundColor: colours.line },
}));
