import { convertFormat1InMemory, type MigrationContext } from '../db/migrateFormat1';
import { prepareDatabase, selectVersion } from '../db/migrations';
import type { Db } from '../db/schema';
import type { Now } from '../diary/time/instant';
import { loadLocalization } from '../i18n/localization';
import { isStorageFullError } from './errors';
import type { AppStore } from './state';
import { trackProgress } from './trackProgress';
import { writeUpgradeCopy } from './transfer/safetyCopies';

/** Must resolve before anything is saved. Null if the file is of the latest version. */
export type PendingUpgrade = (() => Promise<void>) | null;

/** With no room to upgrade the file, the diary is still readable, so doses and reminders go on. */
export async function openDatabase(
  db: Db,
  { device, state }: Pick<AppStore, 'device' | 'state'>,
  now: Now,
): Promise<PendingUpgrade> {
  const context: Omit<MigrationContext, 'onProgress'> = {
    today: now.day,
    diaryId: device.newId(),
    // The progress bar is labelled in the patient's language.
    onProfileRead: async ({ language }) =>
      state.setState({
        localization: await loadLocalization(
          language,
          device.locale(),
          state.getState().localization,
        ),
      }),
    writeSafetyCopy: (diary) => writeUpgradeCopy(device, diary, now),
  };
  const upgradeFile = () =>
    trackProgress({ state }, (onProgress) => prepareDatabase(db, { ...context, onProgress }));
  try {
    await upgradeFile();
    return null;
  } catch (error) {
    if (!isStorageFullError(error) || (await selectVersion(db)) !== 1) throw error;
    device.logError(error);
    await trackProgress({ state }, (onProgress) =>
      db
        .transaction()
        .execute((transaction) => convertFormat1InMemory(transaction, { ...context, onProgress })),
    );
    return upgradeFile;
  }
}
