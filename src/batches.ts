export type OnProgress = (fraction: number) => void;

/** About one frame, so that a tap is never kept waiting. */
const MAX_BLOCKING_MS = 16;
const BATCH_SIZE = 250;

let lastYieldMs = 0;

/** Lets the event loop run, unless it already has within `MAX_BLOCKING_MS`. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - lastYieldMs < MAX_BLOCKING_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  lastYieldMs = performance.now();
}

/**
 * Calls `visit` for each of `items`, yielding to the event loop between batches. Stops at the
 * first result that is not undefined, and returns it.
 */
export async function visitInBatches<Item, Result = void>(
  items: readonly Item[],
  visit: (item: Item) => Result | undefined,
  onProgress?: OnProgress,
): Promise<Result | undefined> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      onProgress?.(start / items.length);
      await yieldIfDue();
    }
    for (const item of items.slice(start, start + BATCH_SIZE)) {
      const result = visit(item);
      if (result !== undefined) return result;
    }
  }
  return undefined;
}
