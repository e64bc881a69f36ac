import type { OnProgress } from '../../batches';
import { applyMedicineSwitch } from '../../diary/tablets/medicineChange';
import { assertValid } from '../../diary/validation';
import { type Backup, parseBackup } from '../../transfer/backup/parseBackup';
import { planRestore, type RestorePlan } from '../../transfer/backup/planRestore';
import { decodeUtf8, type InputFile, readFileText } from '../../transfer/fileText';
import type { ActionContext, AppStore } from '../state';
import { readDiary } from './readDiary';
import { writeSafetyCopy } from './safetyCopies';

export const readBackupFile = async (store: AppStore, file: InputFile): Promise<Backup> =>
  parseBackup(await readFileText(file, 'notBackup'), store.now().day);

/** The size limits do not apply: a copy of the diary must be restorable whatever its size. */
export async function readSafetyCopy(store: AppStore, name: string): Promise<Backup> {
  const bytes = await store.device.files.safetyCopies.read(name);
  return parseBackup(decodeUtf8(bytes, 'notBackup'), store.now().day, Infinity);
}

const isDatabaseOpen = (store: AppStore) => store.state.getState().phase === 'open';

const readCurrentDiary = async (context: ActionContext) =>
  context.isSetUp ? readDiary(context) : null;

/** Assumes that recent doses are kept. */
export async function previewRestore(store: AppStore, { diary }: Backup): Promise<RestorePlan> {
  const current = isDatabaseOpen(store) ? await store.read(readCurrentDiary) : null;
  return planRestore(diary, current, true, store.now());
}

type RestoreOptions = {
  keepRecentDoses: boolean;
  /** The patient has other tablets than the backup, so its upcoming tablet doses must not return. */
  keepCurrentMedicine?: boolean;
};

export async function restoreBackup(
  store: AppStore,
  { diary }: Backup,
  { keepRecentDoses, keepCurrentMedicine }: RestoreOptions,
  onProgress?: OnProgress,
): Promise<void> {
  if (!isDatabaseOpen(store)) await store.replaceDatabase();
  await store.write(async (context) => {
    const { now } = context;
    const current = await readCurrentDiary(context);
    const restored =
      current && keepCurrentMedicine ? applyMedicineSwitch(diary, current.profile, context) : diary;
    const { change } = planRestore(restored, current, keepRecentDoses, now);
    const copy = current && (await writeSafetyCopy(store, current, 'restore', now));
    const undo = copy ? ({ of: 'restore', copy } as const) : null;
    return { ...change, deviceState: { ...change.deviceState, undo } };
  }, onProgress);
}

/** Restores the safety copy made before the last import or restore. */
export const undoTransfer = (store: AppStore) =>
  store.write(async () => {
    const { undo } = store.state.getState().deviceState;
    assertValid(undo, 'undoExpired');
    const { diary } = await readSafetyCopy(store, undo.copy);
    const deviceState = undo.of === 'restore' ? { askIfPlanCurrent: false } : undefined;
    return { ...diary, removeAll: true, deviceState };
  });
