import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { ClosedDialogCountContext } from './DialogHost';
import { themed, useEnvironment } from './environment';
import { FormScrollView } from './FormScrollView';
import { Column, Row } from './layout';
import { Hint, Text } from './Text';
import { SPACE } from './theme';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export type ScreenProps = {
  title: string;
  subtitle?: string;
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
  const { largeText, localization } = useEnvironment();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const closedDialogCount = use(ClosedDialogCountContext);
  // A tab opens away from the tab bar, so a second tap on that cannot reach its content.
  const guardStyle = useDoubleTapGuard(
    inTabs ? closedDialogCount : `${title} ${closedDialogCount}`,
  );
  const back = onBack && (
    <IconButton glyph={ChevronLeft} label={localization.t.common.back} onPress={onBack} />
  );
  const heading = (
    <Row wraps spread style={styles.titles}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {subtitle !== undefined && <Hint>{subtitle}</Hint>}
    </Row>
  );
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
        {(back ?? !scrollsWhole) && (
          <Row gap="xs" style={[styles.header, back && styles.headerWithBack]}>
            {back}
            {!scrollsWhole && <View style={styles.page}>{heading}</View>}
          </Row>
        )}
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

const useStyles = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.ground },
  header: { minHeight: 56, paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  headerWithBack: { paddingLeft: SPACE.xs },
  titles: { rowGap: 0, alignItems: 'baseline', paddingVertical: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  footer: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.box,
  },
}));
