import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import {
  createConnection,
  DamagedDatabaseError,
  isCorruptionError,
  isSchemaError,
} from '../db/connection';
import { NewerDatabaseError } from '../db/migrations';
import * as query from '../db/queries';
import { saveChange } from '../db/saveChange';
import type { Db } from '../db/schema';
import type { Device } from '../device';
import { INITIAL_DEVICE_STATE } from '../diary/deviceState';
import type { Change, Profile } from '../diary/model';
import { createNow, type Now } from '../diary/time/instant';
import { trackZoneChanges } from '../diary/time/zoneChange';
import { assertValid } from '../diary/validation';
import { createEnglishLocalization, loadLocalization } from '../i18n/localization';
import { assertTextWithinLimit } from './assertTextWithinLimit';
import { isStorageFullError } from './errors';
import { openDatabase, type PendingUpgrade } from './openDatabase';
import { EMPTY_OVERVIEW, readOverview } from './overview';
import {
  hasSameProtections,
  readProtections,
  selectProtections,
  writeProtections,
} from './protections';
import { saveReminderState } from './reminders/saveReminderState';
import { createReminderSync } from './reminders/sync';
import type { ActionContext, AppState, AppStore } from './state';
import { updateStockCheckpoints } from './supply/stock';
import { trackProgress } from './trackProgress';

const SETTING_FIELDS = ['profile', 'presets', 'deviceState'];

/** Only a diary entry ends the undo of an import or restore. */
const invalidatesUndo = (change: Change) =>
  Object.entries(change)
    .filter(([field]) => !SETTING_FIELDS.includes(field))
    .some(([, value]) => (Array.isArray(value) ? value.length > 0 : value));

/** Only the file's own contents lead to recovery, which offers to replace the diary. */
function selectFailurePhase(error: unknown): AppState['phase'] {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (isStorageFullError(error)) return 'storageFull';
  return isCorruptionError(error) || isSchemaError(error) ? 'damaged' : 'failed';
}

export function createAppStore(device: Device): AppStore {
  const connection = createConnection(device.database);
  const enqueue = pLimit(1);
  let pendingUpgrade: PendingUpgrade = null;
  const readClock = () => createNow(device.clock.epochMs(), device.clock.zone());
  // `open` reads the zone, locale and text scale, because only it can show a failure.
  const state = createStore<AppState>(() => ({
    phase: 'opening',
    now: createNow(device.clock.epochMs(), 'UTC'),
    localization: createEnglishLocalization(),
    textScale: 1,
    profile: null,
    setupLanguage: null,
    overview: EMPTY_OVERVIEW,
    deviceState: INITIAL_DEVICE_STATE,
    revision: 0,
    stale: false,
    hasSafetyCopyFailed: false,
    directoryBackupFailedOn: null,
    progress: null,
    isLocked: false,
    reminderProblem: null,
    reminderTriggers: [],
    testReminderAt: null,
  }));

  function createActionContext(db: Db, now: Now): ActionContext {
    const { profile, deviceState } = state.getState();
    return {
      db,
      now,
      zoneChanges: trackZoneChanges(deviceState, profile, now),
      futureIntakeKeys: deviceState.futureIntakeKeys,
      newId: device.newId,
      isSetUp: profile !== null,
      get profile() {
        assertValid(profile, 'notSetUp');
        return profile;
      },
    };
  }

  async function loadProfileLocalization(profile: Profile | null) {
    const { setupLanguage, localization } = state.getState();
    return loadLocalization(
      profile ? profile.language : setupLanguage,
      device.locale(),
      localization,
    );
  }

  /** Corruption can lie in pages that start-up never reads, so any later query may find it. */
  function detectCorruption(error: unknown): never {
    if (isCorruptionError(error)) state.setState({ phase: 'damaged', profile: null });
    throw error;
  }

  const read: AppStore['read'] = (work) =>
    enqueue(() => work(createActionContext(connection, readClock()))).catch(detectCorruption);

  const save: AppStore['write'] = (decide, onProgress) => {
    // The time of the tap, however long it waits in the queue.
    const now = readClock();
    return enqueue(async () => {
      await pendingUpgrade?.();
      pendingUpgrade = null;
      const before = state.getState();
      // What the screen needs is read before the commit, so an error always means "not saved".
      const { change, ...shown } = await connection.transaction().execute(async (db) => {
        const context = createActionContext(db, now);
        const change = await decide(context);
        await assertTextWithinLimit(change, context);
        if (before.deviceState.undo && invalidatesUndo(change)) {
          change.deviceState = { undo: null, ...change.deviceState };
        }
        await trackProgress({ state }, (publishProgress) =>
          saveChange(db, change, onProgress ?? publishProgress),
        );
        const profile = change.profile ?? (change.removeAll ? null : before.profile);
        if (profile) await updateStockCheckpoints({ db, now, profile });
        const overview = await readOverview(db, now);
        const deviceState = await saveReminderState(db, before, { change, profile, overview }, now);
        const localization = await loadProfileLocalization(profile);
        if (!hasSameProtections(before.deviceState, deviceState)) {
          await writeProtections(device, deviceState);
        }
        return { change, profile, overview, deviceState, localization };
      });
      const revision = before.revision + 1;
      state.setState({ ...shown, now, revision, phase: 'open', stale: false });
      return change;
    }).catch(detectCorruption);
  };

  const reminders = createReminderSync({ device, state, read, save });

  const write: AppStore['write'] = async (decide, onProgress) => {
    const { localization } = state.getState();
    const change = await save(decide, onProgress);
    void reminders.sync('save');
    // The channels and action buttons are named in the app's language.
    if (state.getState().localization !== localization) void reminders.sync('foreground');
    return change;
  };

  async function reloadDiary() {
    await enqueue(async () => {
      const now = readClock();
      const { profile, revision } = state.getState();
      const overview = await readOverview(connection, now);
      const localization = await loadProfileLocalization(profile);
      state.setState({
        now,
        overview,
        localization,
        revision: revision + 1,
        phase: 'open',
        stale: false,
      });
    }).catch(detectCorruption);
    // Every save stores the zone. If this one fails, `trackZoneChanges` still reports the change.
    const { deviceState, now } = state.getState();
    if (deviceState.zone && deviceState.zone !== now.zone) {
      await save(() => ({})).catch(device.logError);
    }
    void reminders.sync('foreground');
  }

  async function open() {
    try {
      state.setState({ now: readClock(), textScale: device.textScale() });
      pendingUpgrade = await openDatabase(connection, { device, state }, readClock());
      const profile = (await query.selectProfile(connection)) ?? null;
      const deviceState = await query.selectDeviceState(connection);
      const mayBeEmptied = !profile && !deviceState.hasStartedNewDiary;
      if (mayBeEmptied && (await device.files.safetyCopies.list()).length > 0) {
        throw new DamagedDatabaseError('The database has no profile although safety copies exist');
      }
      state.setState({ profile, deviceState, isLocked: deviceState.lock !== null });
      await reloadDiary();
    } catch (error) {
      device.logError(error);
      // If the catalogue is what failed, the message is shown in the current language.
      await loadProfileLocalization(state.getState().profile).then(
        (localization) => state.setState({ localization }),
        device.logError,
      );
      const deviceState = { ...INITIAL_DEVICE_STATE, ...(await readProtections(device)) };
      const isLocked = deviceState.lock !== null;
      state.setState({ phase: selectFailurePhase(error), profile: null, deviceState, isLocked });
    }
  }

  const replaceDatabase = () =>
    enqueue(async () => {
      await device.database.archiveFile();
      pendingUpgrade = await openDatabase(connection, { device, state }, readClock());
      const protections = selectProtections(state.getState().deviceState);
      const deviceState = { ...INITIAL_DEVICE_STATE, ...protections };
      await connection.transaction().execute((db) => saveChange(db, { deviceState: protections }));
      state.setState({ deviceState, hasSafetyCopyFailed: false });
    });

  async function refreshState() {
    state.setState({ now: readClock(), textScale: device.textScale() });
    if (state.getState().phase !== 'open') return;
    await reloadDiary().catch((error) => {
      device.logError(error);
      state.setState({ stale: true });
    });
  }

  return {
    device,
    state,
    now: readClock,
    read,
    write,
    reminders,
    open,
    replaceDatabase,
    refreshState,
  };
}
