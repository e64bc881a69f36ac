import {
  createScreenError,
  findByTestId,
  findControls,
  findLabelledElements,
  matchesText,
} from './queries';

function assertOnScreen(condition, message) {
  if (!condition) throw createScreenError(message);
}

/** These never retry, because every action has already waited until the app was idle. */
export function createAssertions(listTexts) {
  const hasText = (matcher) => listTexts().some((text) => matchesText(text, matcher));
  const hasControl = (label) => findControls(label).length > 0;
  return {
    see: (text) => assertOnScreen(hasText(text), `No text matches "${text}"`),
    dontSee: (text) => assertOnScreen(!hasText(text), `A text matches "${text}"`),
    seeControl: (label) =>
      assertOnScreen(hasControl(label), `No enabled control is labelled "${label}"`),
    dontSeeControl: (label) =>
      assertOnScreen(!hasControl(label), `An enabled control is labelled "${label}"`),
    /** Matches what a screen reader says for any element, such as a read-only row or the chart. */
    seeLabel: (label) =>
      assertOnScreen(findLabelledElements(label).length > 0, `No element is labelled "${label}"`),
    seeChart: () => assertOnScreen(findByTestId('chart-surface'), 'No chart is rendered'),
  };
}
