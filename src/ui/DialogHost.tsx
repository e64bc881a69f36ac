import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from './environment';
import { RADIUS, SPACE } from './theme';

/** A shaky second tap on what opened a dialog must not answer it. */
const DEAF_MS = 300;

type Show = <Answer>(
  title: string,
  render: (close: (answer: Answer | null) => void) => ReactNode,
) => Promise<Answer | null>;

type Dialog = { key: number; title: string; content: ReactNode; cancel: () => void };

const Context = createContext<Show | null>(null);

export function useShowDialog(): Show {
  const show = use(Context);
  if (!show) throw new Error('No DialogHost is above this component');
  return show;
}

function Panel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [listens, setListens] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setListens(true), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);
  const pointerEvents = listens ? 'auto' : 'none';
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

/** Shows every dialog in one Modal, in turn. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [waiting, setWaiting] = useState<Dialog[]>([]);
  // iOS drops a Modal that is presented while the last one is still going away.
  const [dismissing, setDismissing] = useState(false);

  const show = useCallback<Show>(
    (title, render) =>
      new Promise((resolve) => {
        const close: Parameters<typeof render>[0] = (answer) => {
          setWaiting((dialogs) => dialogs.filter((dialog) => dialog.content !== content));
          setDismissing(Platform.OS === 'ios');
          resolve(answer);
        };
        const content = render(close);
        Keyboard.dismiss();
        setWaiting((dialogs) => {
          const key = (dialogs.at(-1)?.key ?? 0) + 1;
          return [...dialogs, { key, title, content, cancel: () => close(null) }];
        });
      }),
    [],
  );

  const dialog = dismissing ? undefined : waiting[0];
  return (
    <Context value={show}>
      {children}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        visible={dialog !== undefined}
        aria-label={dialog?.title}
        onRequestClose={() => dialog?.cancel()}
        onDismiss={() => setDismissing(false)}
      >
        {dialog && <Panel key={`${dialog.key} ${dialog.title}`}>{dialog.content}</Panel>}
      </Modal>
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
