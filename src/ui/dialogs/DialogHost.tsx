import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, type HostInstance, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useEnvironment } from '../environment';
import { getLastPressedControl } from '../Touchable';
import { Sheet } from './Sheet';

type ShowDialog = <Result>(
  title: string,
  render: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

type Dialog = { id: number; title: string; content: ReactNode; cancel: () => void };

const Context = createContext<ShowDialog | null>(null);

export const ClosedDialogCountContext = createContext(0);

export function useShowDialog(): ShowDialog {
  const showDialog = use(Context);
  if (!showDialog) throw new Error('useShowDialog was called outside DialogHost');
  return showDialog;
}

/** Returns the screen reader's focus to the opening control when `isOpen` becomes false. */
function useFocusReturn(isOpen: boolean) {
  const { moveAccessibilityFocus } = useEnvironment().device;
  const openerRef = useRef<HostInstance>(null);
  useEffect(() => {
    const pressedControl = getLastPressedControl();
    // In a series of dialogs, the last pressed control is a button of the one that just closed.
    if (isOpen && pressedControl?.isConnected) openerRef.current = pressedControl;
    if (!isOpen && openerRef.current) moveAccessibilityFocus(openerRef.current);
  }, [isOpen, moveAccessibilityFocus]);
}

/**
 * Not a Modal. UIKit drops one that is presented while another, or a system sheet, is open or
 * closing. On Android it is a separate window, and keyboard events come only from the activity's.
 */
function DialogOverlay({ dialog }: { dialog: Dialog }) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dialog.cancel();
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={dialog.title}
      style={StyleSheet.absoluteFill}
    >
      <Sheet key={dialog.id} onDismiss={dialog.cancel}>
        {dialog.content}
      </Sheet>
    </View>
  );
}

/** Shows queued dialogs one at a time. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<Dialog[]>([]);
  const [closedCount, setClosedCount] = useState(0);
  const lastId = useRef(0);
  useFocusReturn(queue.length > 0);

  const showDialog = useCallback<ShowDialog>(
    (title, render) =>
      new Promise((resolve) => {
        const id = ++lastId.current;
        const close: Parameters<typeof render>[0] = (result) => {
          setQueue((dialogs) => dialogs.filter((dialog) => dialog.id !== id));
          setClosedCount((count) => count + 1);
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
      <View
        collapsable={false}
        importantForAccessibility={queue[0] ? 'no-hide-descendants' : 'auto'}
        style={{ flex: 1 }}
      >
        <ClosedDialogCountContext value={closedCount}>{children}</ClosedDialogCountContext>
      </View>
      {queue[0] && <DialogOverlay dialog={queue[0]} />}
    </Context>
  );
}
