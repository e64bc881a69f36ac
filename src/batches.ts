export type OnProgress = (fraction: number) => void;

/** With the batch that exceeds it, about one frame, so that a tap is never kept waiting. */
const MAX_BLOCKING_MS = 10;
const BATCH_SIZE = 250;

let lastYieldMs = 0;

export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Lets the event loop run, unless it already has within `MAX_BLOCKING_MS`. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - lastYieldMs < MAX_BLOCKING_MS) return;
  await yieldToEventLoop();
  lastYieldMs = performance.now();
}

/**
 * Calls `visit` for each of `items`, yielding to the event loop between batches. Stops at the
 * first result that is not undefined, and returns it. If `visit` throws, `handleError` gives the result.
 */
export async function visitInBatches<Item, Result = void>(
  items: readonly Item[],
  visit: (item: Item, index: number) => Result | undefined,
  onProgress?: OnProgress,
  handleError?: (item: Item, error: unknown) => Result | undefined,
): Promise<Result | undefined> {
  // The work around a long list is usually long too, so it also yields before and after.
  const isLong = items.length > BATCH_SIZE;
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) onProgress?.(startIndex / items.length);
    if (isLong) await yieldIfDue();
    const endIndex = Math.min(startIndex + BATCH_SIZE, items.length);
    for (let index = startIndex; index < endIndex; index++) {
      let result;
      try {
        result = visit(items[index] as Item, index);
      } catch (error) {
        if (!handleError) throw error;
        result = handleError(items[index] as Item, error);
      }
      if (result !== undefined) return result;
    }
  }
  if (isLong) await yieldIfDue();
  return undefined;
}

/** Maps `items` as `visitInBatches` visits them, and leaves out the results that are undefined. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result | undefined,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  function addResult(item: Item, index: number) {
    const result = transform(item, index);
    if (result !== undefined) results.push(result);
  }
  await visitInBatches(items, addResult, onProgress);
  return results;
}

/** For a function that takes a whole list. Returns one result for each batch of `items`. */
export function mapBatches<Item, Result>(
  items: readonly Item[],
  transformBatch: (batch: Item[]) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const transformFrom = (_item: Item, index: number) =>
    index % BATCH_SIZE === 0 ? transformBatch(items.slice(index, index + BATCH_SIZE)) : undefined;
  return mapInBatches(items, transformFrom, onProgress);
}

export const filterInBatches = <Item>(
  items: readonly Item[],
  isIncluded: (item: Item) => boolean,
) => mapInBatches(items, (item) => (isIncluded(item) ? item : undefined));

/** For a step that takes a job from the fraction `start` to the fraction `end`. */
export const scaleProgress =
  (onProgress: OnProgress | undefined, start: number, end: number): OnProgress =>
  (fraction) =>
    onProgress?.(start + fraction * (end - start));
