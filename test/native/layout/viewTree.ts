import { StyleSheet } from 'react-native';

import { getLabel, getText, isControl, isCovered, isField } from '../queries';

/** ScrollView's own styles, which its Jest mock omits. */
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

function resolveStyle({ type, props, parent }) {
  // Native code gives a screen the size of its parent.
  if (type === 'RNSScreen') return [props.style, StyleSheet.absoluteFill];
  if (type === 'RCTScrollView') return [SCROLL_VIEW_STYLE, props.style];
  if (parent?.type === 'RCTScrollView') return parent.props.contentContainerStyle;
  return props.style;
}

function getMeasuredText(element) {
  if (element.type === 'Text') return getText(element);
  return isField(element) ? element.props.value : null;
}

/** Converts a rendered `element` to the views that React Native would give Yoga. */
export function buildViewTree(element) {
  const text = getMeasuredText(element);
  const isLeaf = text !== null || element.type === 'RNSVGSvgView';
  return {
    describe: () => `${element.type} "${(getLabel(element) || getText(element)).slice(0, 40)}"`,
    testId: element.props.testID,
    isControl: isControl(element) || isField(element),
    isSingleLine: isField(element) && !element.props.multiline,
    style: StyleSheet.flatten(resolveStyle(element)) ?? {},
    text,
    children: isLeaf
      ? []
      : element.children.filter((child) => !isCovered(child)).map(buildViewTree),
  };
}
