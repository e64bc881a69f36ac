// Testing Library's queries check each element's ancestors and their siblings for visibility.
// These walk the tree once, and skip covered screens.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const CONTROL_ROLES = new Set(['button', 'link', 'tab', 'radio', 'switch', 'checkbox']);

export const isControl = ({ props }) => CONTROL_ROLES.has(props.role);

export const isField = ({ type }) => type === 'TextInput';

export const getLabel = ({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? '';

export const getText = (node) =>
  typeof node === 'string' ? node : node.children.map(getText).join('');

/** Unfocused screens and unrevealed swipe actions. Other `aria-hidden` views are decoration. */
export const isCovered = (element) =>
  element.props['aria-hidden'] === true && containsControlOrHeading(element);

const listChildren = (element) => element.children.filter((child) => typeof child !== 'string');

const containsControlOrHeading = (element) =>
  isControl(element) ||
  element.props.role === 'heading' ||
  listChildren(element).some(containsControlOrHeading);

const isDialog = ({ props }) => props.accessibilityViewIsModal;

export function listVisibleElements(element = screen.container, elements = []) {
  if (isCovered(element)) return elements;
  elements.push(element);
  if (element.type !== 'Text') {
    for (const child of listChildren(element)) listVisibleElements(child, elements);
  }
  return elements;
}

/** The elements of the open dialog, or else of the focused screen. */
export function listReachableElements() {
  const elements = listVisibleElements();
  const dialog = elements.findLast(isDialog);
  return dialog ? listVisibleElements(dialog) : elements;
}

export const findByTestId = (testId) =>
  listVisibleElements().find(({ props }) => props.testID === testId);

export function acceptsTouches(element) {
  if (!element) return true;
  const { pointerEvents } = { ...StyleSheet.flatten(element.props.style), ...element.props };
  return pointerEvents !== 'none' && acceptsTouches(element.parent);
}

/** As in Playwright: soft hyphens are dropped, and any run of white space is one space. */
export const normalizeText = (text) => text.replaceAll('\u00ad', '').replace(/\s+/g, ' ').trim();

/** A string `matcher` must equal the whole of `text`. */
export const matchesText = (text, matcher) =>
  typeof matcher === 'string'
    ? normalizeText(text) === normalizeText(matcher)
    : matcher.test(normalizeText(text));

export const listTexts = () =>
  listVisibleElements()
    .filter(({ type }) => type === 'Text')
    .map((element) => normalizeText(getText(element)))
    .filter(Boolean);

export const listControls = () =>
  listReachableElements()
    .filter(isControl)
    .map((element) => {
      const { disabled = false, checked, selected } = element.props.accessibilityState ?? {};
      const label = normalizeText(getLabel(element));
      return { label, role: element.props.role, disabled, checked, selected };
    });

/** Returns an error with `message` and everything that a test could have matched instead. */
export function createScreenError(message) {
  const sections = {
    Texts: listTexts(),
    Controls: listControls().map(({ label, disabled }) =>
      disabled ? `${label} (disabled)` : label,
    ),
    Fields: listReachableElements().filter(isField).map(getLabel),
  };
  const lines = Object.entries(sections).map(
    ([title, items]) => `${title}: ${items.map((item) => `"${item}"`).join(', ')}`,
  );
  return new Error([message, ...lines].join('\n\n'));
}

const isEnabledControl = (element) =>
  isControl(element) && !element.props.accessibilityState?.disabled;

const filterByLabel = (predicate, label) =>
  listReachableElements().filter(
    (element) => predicate(element) && matchesText(getLabel(element), label),
  );

export const findControls = (label) => filterByLabel(isEnabledControl, label);

export const findLabelledElements = (label) => filterByLabel(getLabel, label);

function getOnlyElement(elements, description) {
  if (elements.length === 1) return elements[0];
  throw createScreenError(`Expected 1 ${description}, but found ${elements.length}`);
}

export const getControl = (label) =>
  getOnlyElement(findControls(label), `enabled control labelled "${label}"`);

export const getField = (label) =>
  getOnlyElement(filterByLabel(isField, label), `field labelled "${label}"`);

export const getLabelledElement = (label) =>
  getOnlyElement(findLabelledElements(label), `element labelled "${label}"`);

/** `fireEvent` skips this handler, because the gesture detector declines the touch responder. */
export function getSwipeHandler(label) {
  for (let fiber = getControl(label).unstable_fiber; fiber; fiber = fiber.return) {
    const handler = fiber.memoizedProps?.onSwipeableOpenStartDrag;
    if (handler) return handler;
  }
  throw createScreenError(`The control labelled "${label}" is not inside a Swipeable`);
}
