// These functions run in the page, so each is self-contained.

/** Lists text that is clipped, leaves its control, overlaps other text or breaks inside a word. */
export function findTextProblems() {
  const TOLERANCE_PX = 1;
  const root = document.querySelector('[role=dialog]') ?? document.getElementById('root');
  const problems = [];
  const lines = [];

  function getLineRects(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A font's box is taller than its glyphs, so only the middle of it counts.
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, height }) => ({
        left,
        right,
        top: top + height * 0.2,
        bottom: top + height * 0.8,
      }));
  }

  function isOutside(rect, box, checksVertical) {
    const horizontalOverflow = Math.max(box.left - rect.left, rect.right - box.right);
    const verticalOverflow = checksVertical
      ? Math.max(box.top - rect.top, rect.bottom - box.bottom)
      : 0;
    return Math.max(horizontalOverflow, verticalOverflow) > TOLERANCE_PX;
  }

  function isOverlapping(a, b) {
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return Math.min(width, height) > TOLERANCE_PX;
  }

  // Inactive tabs and unrevealed swipe actions stay in the layout, covered and aria-hidden.
  const coveredViews = [
    ...root.querySelectorAll('[aria-hidden=true]:has([role=heading], [role=button])'),
  ];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (coveredViews.some((view) => view.contains(node))) continue;
    const text = node.textContent;
    const rects = [];
    for (const { 0: word, index } of text.matchAll(/[^\s\u00ad–/-]+/g)) {
      const wordRects = getLineRects(node, index, index + word.length);
      // The hyphen that a soft hyphen shows at the end of a line is also in the next part's range.
      const ownRects =
        text[index - 1] === '\u00ad'
          ? getLineRects(node, index + 1, index + word.length)
          : wordRects;
      if (new Set(ownRects.map(({ top }) => top)).size > 1) problems.push(`word is split: ${word}`);
      rects.push(...wordRects);
    }

    let scrollParent = null;
    for (
      let element = node.parentElement;
      element !== document.body;
      element = element.parentElement
    ) {
      const { overflowX, overflowY } = getComputedStyle(element);
      if (overflowY === 'auto') scrollParent ??= element;
      const isBoundary = overflowX !== 'visible' || element.hasAttribute('tabindex');
      const box = element.getBoundingClientRect();
      if (isBoundary && rects.some((rect) => isOutside(rect, box, !scrollParent)))
        problems.push(`clipped: ${text}`);
    }

    for (const rect of rects) {
      const other = lines.find(
        (line) => line.scrollParent === scrollParent && isOverlapping(line.rect, rect),
      );
      if (other) problems.push(`overlap: ${other.text} / ${text}`);
    }
    lines.push(...rects.map((rect) => ({ rect, text, scrollParent })));
  }
  return [...new Set(problems)];
}

/** Lists the labels of controls that are narrower or lower than `minSize`. */
export function findSmallTargets(minSize) {
  const controls = document.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], input, textarea',
  );
  return [...controls]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < minSize;
    })
    .map((control) => control.getAttribute('aria-label'));
}
