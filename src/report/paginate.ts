import type { Markup } from './document';
import type { Section } from './sections';

/** A section moves to the next page rather than leave fewer rows than this at the end of one. */
const MIN_ROW_COUNT = 3;

export const measureSections = (sections: readonly Section[]): number =>
  sections
    .flatMap(({ frameHeight, rowHeights }) =>
      rowHeights.length > 0 ? [frameHeight, ...rowHeights] : [],
    )
    .reduce((sum, height) => sum + height, 0);

/** Returns the contents of each page. iOS neither repeats table headers nor keeps rows whole. */
export function paginateSections(sections: readonly Section[], pageHeight: number): Markup[][] {
  let page: Markup[] = [];
  const pages = [page];
  let freeHeight = pageHeight;

  for (const { frameHeight, rowHeights, render } of sections) {
    let startIndex = 0;
    while (startIndex < rowHeights.length) {
      let endIndex = startIndex;
      let height = frameHeight;
      while (height + (rowHeights[endIndex] ?? Infinity) <= freeHeight) {
        height += rowHeights[endIndex++] ?? 0;
      }
      // An empty page takes at least one row, so that the loop ends.
      if (page.length === 0) endIndex = Math.max(endIndex, startIndex + 1);

      const isComplete = endIndex === rowHeights.length;
      if (isComplete || page.length === 0 || endIndex - startIndex >= MIN_ROW_COUNT) {
        page.push(render(startIndex, endIndex));
        freeHeight -= height;
        startIndex = endIndex;
      }
      if (!isComplete) {
        page = [];
        pages.push(page);
        freeHeight = pageHeight;
      }
    }
  }
  return pages;
}
