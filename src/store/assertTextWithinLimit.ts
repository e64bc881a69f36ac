import type { Change } from '../diary/model';
import { findLongestTextLength, MAX_SAVED_TEXT_LENGTH } from '../diary/text';
import { assertValid } from '../diary/validation';
import type { ActionContext } from './state';
import { readDiary } from './transfer/readDiary';

/** Text from a file is kept whole. So is long text in the diary, which a change may edit or copy. */
export async function assertTextWithinLimit(change: Change, context: ActionContext): Promise<void> {
  const isFromFile = change.removeAll || change.deviceState?.undo;
  if (isFromFile) return;
  const length = findLongestTextLength(change);
  if (length <= MAX_SAVED_TEXT_LENGTH) return;
  const storedLength = context.isSetUp ? findLongestTextLength(await readDiary(context)) : 0;
  assertValid(length <= storedLength, 'textTooLong');
}
