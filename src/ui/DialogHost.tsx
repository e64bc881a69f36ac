import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed, useEnvironment } from './environment';
import { RADIUS, SPACE } from './theme';
import { getLastPressedControl } from './Touchable';

/** An unintended second tap on the control that opened a dialog must not answer it. */
const INPUT_DELAY_MS = 300;

type ShowDialog = <Result>(
  title: string,
  render: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

type Dialog = { id: number; title: string; content: ReactNode; cancel: () => void };

const Context = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  const showDialog = use(Context);
  if (!showDialog) throw new Error('useShowDialog was called outside DialogHost');
  return showDialog;
}

function DialogPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const pointerEvents = acceptsInput ? 'auto' : 'none';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={[styles.panel, { marginTop: top + SPACE.l, paddingBottom: bottom, pointerEvents }]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Stays mounted across consecutive dialogs, then returns the screen reader's focus. */
function DialogOverlay({ dialog }: { dialog: Dialog }) {
  const { moveAccessibilityFocus } = useEnvironment().device;
  useEffect(() => {
    const opener = getLastPressedControl();
    return () => {
      if (opener) moveAccessibilityFocus(opener);
    };
  }, [moveAccessibilityFocus]);

  const panel = <DialogPanel key={dialog.id}>{dialog.content}</DialogPanel>;
  // UIKit drops a Modal that is presented while another one, or a system sheet, is open or closing.
  if (Platform.OS === 'ios') {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {panel}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={dialog.cancel}
    >
      {panel}
    </Modal>
  );
}

/** Shows queued dialogs one at a time. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<Dialog[]>([]);
  const lastId = useRef(0);

  const showDialog = useCallback<ShowDialog>(
    (title, render) =>
      new Promise((resolve) => {
        const id = ++lastId.current;
        const close: Parameters<typeof render>[0] = (result) => {
          setQueue((dialogs) => dialogs.filter((dialog) => dialog.id !== id));
          resolve(result);
        };
        const dialog = { id, title, content: render(close), cancel: () => close(null) };
        Keyboard.dismiss();
        setQueue((dialogs) => [...dialogs, dialog]);
      }),
    [],
  );

  return (
    <Context value={showDialog}>
      {children}
      {queue[0] && <DialogOverlay dialog={queue[0]} />}
    </Context>
  );
}

const useStyles = themed((colours) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS * 1.5,
    borderTopRightRadius: RADIUS * 1.5,
    backgroundColor: colours.box,
  },
}));
