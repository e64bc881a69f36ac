import { by, element, waitFor } from 'detox';

const SCROLL_STEP_POINTS = 200;

/** Matches the whole of `text`. A space also matches a no-break space, as it does in Playwright. */
export const buildPattern = (text: string | RegExp) =>
  typeof text === 'string'
    ? new RegExp(`^${text.split(' ').map(RegExp.escape).join('[ \\u00a0]')}$`)
    : text;

/** Returns the attributes and `index` of each match. */
async function listMatches(matcher) {
  // `getAttributes` rejects when nothing matches.
  const result = await element(matcher)
    .getAttributes()
    .catch(() => ({ elements: [] }));
  return (result.elements ?? [result]).map((attributes, index) => ({ ...attributes, index }));
}

const hasMatch = async (matcher) => (await listMatches(matcher)).length > 0;

const calculateArea = (attributes) => {
  const { width, height } = attributes.frame ?? attributes;
  return width * height;
};

/** Finds an element whose attributes satisfy `predicate`, and scrolls it into view. */
export async function findElement(matcher, predicate = (_attributes) => true) {
  const matches = (await listMatches(matcher)).filter(predicate);
  // An ancestor without a label reports its descendants' labels, so the smallest match is used.
  const [match] = matches.sort((a, b) => calculateArea(a) - calculateArea(b));
  if (!match) throw new Error(`No element matches ${JSON.stringify(matcher)}`);

  const scrollView = by.id(/^(scroll|dialog)$/).withDescendant(matcher);
  // On Android `atIndex` mutates `matcher`, so it must be the last use.
  const target = element(matcher).atIndex(match.index);
  if (await hasMatch(scrollView)) {
    if (!match.visible) await element(scrollView).scrollTo('top');
    await waitFor(target).toBeVisible().whileElement(scrollView).scroll(SCROLL_STEP_POINTS, 'down');
  }
  return target;
}

/** Finds an enabled control. While a dialog is open, only its controls match. */
export async function findControl(label: string | RegExp) {
  const labelled = by.label(buildPattern(label));
  const matcher = (await hasMatch(by.id('dialog')))
    ? labelled.withAncestor(by.id('dialog'))
    : labelled;
  // A text element also matches by label, and is the only kind with a `text` attribute.
  return findElement(matcher, ({ enabled, text }) => enabled && !text);
}
