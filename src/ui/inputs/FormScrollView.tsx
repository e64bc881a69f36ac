import { type ComponentRef, createContext, useCallback, useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps } from 'react-native';

/** Leaves room for the label above an input and the error beneath it. */
const INPUT_MARGIN = 40;

/** An input passes itself when it gets the focus or grows, and null when it loses the focus. */
export const FocusedInputContext = createContext<((input: HostInstance | null) => void) | null>(
  null,
);

/**
 * Keeps the focused input in view when the keyboard shrinks the viewport. iOS does not do that for
 * a multiline input, and `automaticallyAdjustKeyboardInsets` would leave it behind a pinned footer.
 */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });
  const focusedInputRef = useRef<HostInstance>(null);

  const revealInput = useCallback((input: HostInstance | null) => {
    focusedInputRef.current = input;
    const contentView = scrollRef.current?.getInnerViewRef();
    if (!input || !contentView) return;
    input.measureLayout(contentView, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const topAlignedOffset = top - INPUT_MARGIN;
      const bottomAlignedOffset = top + height + INPUT_MARGIN - viewport.height;
      // Of an input taller than the viewport, the bottom is shown, where typing continues.
      const offset = Math.max(Math.min(viewport.offset, topAlignedOffset), bottomAlignedOffset, 0);
      if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  return (
    <FocusedInputContext value={revealInput}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealInput(focusedInputRef.current);
        }}
        {...props}
      />
    </FocusedInputContext>
  );
}
