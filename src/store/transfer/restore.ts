import type { OnProgress } from '../../batches';
import type { DeviceState, RestoreStatus } from '../../diary/deviceState';
import type { Change } from '../../diary/model';
import { isDue } from '../../diary/plan/dose';
import type { Day } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import {
  computeRestore,
  computeRestoreStatus,
  type RestoreOptions,
  type RestoreResult,
  type RestoreTarget,
} from '../../transfer/backup/computeRestore';
import { type Backup, parseBackup } from '../../transfer/backup/parseBackup';
import {
  decodeUtf8,
  FileError,
  getMaxRowCount,
  type InputFile,
  readFileBytes,
} from '../../transfer/inputFile';
import { requestReminderPermission } from '../reminders/actions';
import type { ActionContext, AppStore } from '../state';
import { trackProgress } from '../trackProgress';
import { readDiary } from './readDiary';
import { writeSafetyCopy } from './safetyCopies';

const parseBackupBytes = (store: AppStore, bytes: Uint8Array, maxRowCount: number) =>
  trackProgress(store, (onProgress) =>
    parseBackup(decodeUtf8(bytes, 'notBackup'), store.now().day, maxRowCount, onProgress),
  );

export async function readBackupFile(store: AppStore, file: InputFile): Promise<Backup> {
  const bytes = await readFileBytes(file);
  return parseBackupBytes(store, bytes, getMaxRowCount(bytes));
}

/** The size limits do not apply: a copy of the diary must be restorable whatever its size. */
export async function readSafetyCopy(store: AppStore, name: string): Promise<Backup> {
  const bytes = await store.device.files.safetyCopies.read(name);
  return { ...(await parseBackupBytes(store, bytes, Infinity)), isSafetyCopy: true };
}

const isDatabaseOpen = (store: AppStore) => store.state.getState().phase === 'open';

/** Restores with no entry between them form a run, and share the undo of its first restore. */
function getRunUndo(store: AppStore) {
  const { undo } = store.state.getState().deviceState;
  return undo?.of === 'restore' ? undo : null;
}

async function readOriginalDiary(store: AppStore) {
  const undo = getRunUndo(store);
  try {
    return undo && (await readSafetyCopy(store, undo.copy)).diary;
  } catch (error) {
    // A damaged copy must not block every later restore.
    if (!(error instanceof FileError)) throw error;
    store.device.logError(error);
    return null;
  }
}

/** `revision` is the store's at the time of reading. */
type TargetSnapshot = RestoreTarget & { revision: number };

const readTarget = async (store: AppStore, context: ActionContext): Promise<TargetSnapshot> => ({
  revision: store.state.getState().revision,
  current: context.isSetUp ? await readDiary(context) : null,
  original: await readOriginalDiary(store),
});

export const readRestoreTarget = async (store: AppStore): Promise<TargetSnapshot> =>
  isDatabaseOpen(store)
    ? store.read((context) => readTarget(store, context))
    : { revision: store.state.getState().revision, current: null, original: null };

type RestoreRequest = { backup: Backup; target: TargetSnapshot; options: RestoreOptions };

export type RestorePreview = RestoreResult & { request: RestoreRequest; computedOn: Day };

export async function previewRestore(
  store: AppStore,
  request: RestoreRequest,
): Promise<RestorePreview> {
  const { backup, target, options } = request;
  const now = store.now();
  const result = await computeRestore(backup, target, options, { now, newId: store.device.newId });
  return { ...result, request, computedOn: now.day };
}

async function refreshPreview(store: AppStore, preview: RestorePreview, context: ActionContext) {
  const { request, computedOn } = preview;
  const isCurrent =
    request.target.revision === store.state.getState().revision && computedOn === context.now.day;
  return isCurrent
    ? preview
    : previewRestore(store, { ...request, target: await readTarget(store, context) });
}

function selectRestoreStatus(deviceState: DeviceState): RestoreStatus {
  const { lastBackupAt, backupPostponedOn, askIfPlanCurrent, missingEntriesSince } = deviceState;
  return { lastBackupAt, backupPostponedOn, askIfPlanCurrent, missingEntriesSince };
}

/** Copies the current diary, and returns the undo that leads back to before the run of restores. */
async function prepareUndo(
  store: AppStore,
  { current, original }: RestoreTarget,
  { now }: ActionContext,
): Promise<DeviceState['undo']> {
  if (!current) return null;
  const copy = await writeSafetyCopy(store, current, original ? 'retry' : 'restore', now);
  const status = selectRestoreStatus(store.state.getState().deviceState);
  return original ? getRunUndo(store) : { of: 'restore', copy, status };
}

/** The snooze of a dose that was taken since must not fire if a restore makes it due again. */
function listDueSnoozes({ state }: AppStore): DeviceState['snoozes'] {
  const { deviceState, overview } = state.getState();
  const dueDates = overview.doses.filter(isDue).map(({ date }) => date);
  return deviceState.snoozes.filter(({ date }) => dueDates.includes(date));
}

/** Saves the previewed diary, or computes it again after a write or a change of date. */
export async function saveRestore(
  store: AppStore,
  preview: RestorePreview,
  onProgress?: OnProgress,
): Promise<void> {
  const replacesSetup = store.state.getState().profile === null;
  if (!isDatabaseOpen(store)) await store.replaceDatabase();
  await store.write(async (context) => {
    const result = await refreshPreview(store, preview, context);
    const { backup, target } = result.request;
    const undo = await prepareUndo(store, target, context);
    const previousStatus = undo?.status ?? store.state.getState().deviceState;
    const status = computeRestoreStatus(backup, result, previousStatus, context.now);
    return {
      ...result.diary,
      removeAll: true,
      deviceState: { ...status, snoozes: listDueSnoozes(store), undo },
    };
  }, onProgress);
  if (replacesSetup) await requestReminderPermission(store);
}

/** Returns to the safety copy made before the last import or run of restores. */
export const undoTransfer = (store: AppStore) =>
  store.write(async ({ profile, newId }): Promise<Change> => {
    const { undo } = store.state.getState().deviceState;
    assertValid(undo, 'undoExpired');
    const { diary } = await readSafetyCopy(store, undo.copy);
    // An import changes no setting, so the settings changed since then stay.
    if (undo.of === 'import') return { ...diary, profile, removeAll: true };
    return {
      ...diary,
      profile: { ...diary.profile, diaryId: diary.profile.diaryId ?? newId() },
      removeAll: true,
      deviceState: { askIfPlanCurrent: false, missingEntriesSince: null, ...undo.status },
    };
  });
