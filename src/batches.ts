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
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress?.(index / items.length);
      await yieldIfDue();
    }
    const result = visit(items[index] as Item);
    if (result !== undefined) return result;
  }
  return undefined;
}
