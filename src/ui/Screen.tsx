import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClosedDialogCountContext } from './dialogs/DialogHost';
import { createStylesHook, useEnvironment } from './environment';
import { BackBar, LargeTitle } from './headers';
import { FormScrollView } from './inputs/FormScrollView';
import { Column } from './layout';
import { SPACE } from './theme';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** A button beside the large title. */
  titleAction?: ReactNode;
  onBack?: () => void;
  /** The main action. It stays in view, unless large text leaves too little room for that. */
  footer?: ReactNode;
  /** Keeps `footer` in view with large text too, for content that may run to many screens. */
  pinsFooter?: boolean;
  /** Stays in view above the footer, at any text size. */
  keypad?: ReactNode;
  /** The tab bar beneath it keeps clear of the home bar. */
  inTabs?: boolean;
  /** The content is a list that scrolls by itself. */
  ownScrolling?: boolean;
  children?: ReactNode;
};

export function Screen(props: ScreenProps) {
  const { title, subtitle, onBack, footer, pinsFooter, keypad, inTabs, ownScrolling, children } =
    props;
  const styles = useStyles();
  const { largeText } = useEnvironment();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const closedDialogCount = use(ClosedDialogCountContext);
  // A tab opens away from the tab bar, so a second tap on that cannot reach its content.
  const guardStyle = useDoubleTapGuard(
    inTabs ? closedDialogCount : `${title} ${closedDialogCount}`,
  );
  const heading = <LargeTitle title={title} subtitle={subtitle} action={props.titleAction} />;
  const scrollsWhole = largeText && !ownScrolling;
  const scrollsFooter = scrollsWhole && !pinsFooter;
  const pinnedFooter = !scrollsFooter && footer;
  const paddingBottom = inTabs ? 0 : bottom;
  return (
    <View
      collapsable={false}
      style={[
        styles.page,
        { paddingTop: top, paddingBottom, paddingLeft: left, paddingRight: right },
        guardStyle,
      ]}
    >
      <KeyboardAvoidingView behavior="padding" enabled={!inTabs} style={styles.page}>
        {onBack && <BackBar onBack={onBack} {...(!scrollsWhole && { title, subtitle })} />}
        {!onBack && !scrollsWhole && <View style={styles.header}>{heading}</View>}
        {ownScrolling ? (
          children
        ) : (
          <FormScrollView testID="scroll" contentContainerStyle={styles.content}>
            {scrollsWhole && heading}
            {children}
            {scrollsFooter && footer}
          </FormScrollView>
        )}
        {keypad || pinnedFooter ? (
          <Column style={styles.footer}>
            {keypad}
            {pinnedFooter}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  page: { flex: 1, backgroundColor: colours.ground },
  header: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  footer: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
