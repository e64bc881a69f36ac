import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { connect, isCorruptionError } from '../db/connection';
import { NewerDatabase, prepareDatabase } from '../db/migrations';
import * as query from '../db/queries';
import { saveChange } from '../db/saveChange';
import type { Db } from '../db/schema';
import type { Device } from '../device';
import { type Change, NO_HOUSEKEEPING, type Profile } from '../diary/model';
import { refuseUnless } from '../diary/refusal';
import { type Now, nowAt } from '../diary/time';
import { englishWording, wordingFor } from '../i18n/wording';
import { EMPTY_OVERVIEW, readOverview } from './overview';
import { keepAheadOf } from './planAhead';
import { createReminderSync } from './reminders/sync';
import type { AppState, AppStore, Turn } from './state';

/** Printing a report to check an import saves a preset, which must not end its undo. */
const invalidatesUndo = (change: Change) =>
  Object.keys(change).some((key) => key !== 'housekeeping' && key !== 'presets');

export function createAppStore(device: Device): AppStore {
  const connection = connect(device.database);
  const inTurn = pLimit(1);
  const readClock = () => nowAt(device.clock.epochMs(), device.clock.zone());
  const state = createStore<AppState>(() => ({
    phase: 'opening',
    now: readClock(),
    wording: englishWording(device.locale()),
    textScale: device.textScale(),
    profile: null,
    overview: EMPTY_OVERVIEW,
    housekeeping: NO_HOUSEKEEPING,
    revision: 0,
    stale: false,
    hasSafetyCopyFailed: false,
    reminderProblem: null,
    nextReminder: null,
    testReminderAt: null,
  }));

  async function beginTurn(db: Db, now: Now): Promise<Turn> {
    const { profile } = state.getState();
    const turn = {
      db,
      now,
      newId: device.newId,
      isSetUp: profile !== null,
      get profile() {
        refuseUnless(profile, 'notSetUp');
        return profile;
      },
    };
    await keepAheadOf(turn, now.day);
    return turn;
  }

  const wordingOf = (profile: Profile | null) =>
    wordingFor(profile?.language ?? null, device.locale(), state.getState().wording);

  /** Corruption can lie in pages that start-up never reads, so any later query may find it. */
  function detectCorruption(error: unknown): never {
    if (isCorruptionError(error)) state.setState({ phase: 'damaged', profile: null });
    throw error;
  }

  const read: AppStore['read'] = (work) =>
    inTurn(async () => work(await beginTurn(connection, readClock()))).catch(detectCorruption);

  const reminders = createReminderSync({ device, state, read });

  const save: AppStore['write'] = (decide, onProgress) => {
    // The time of the tap, however long the wait for a turn.
    const now = readClock();
    return inTurn(async () => {
      const before = state.getState();
      // What the screen needs is read before the commit, so an error always means "not saved".
      const { change, ...shown } = await connection.transaction().execute(async (db) => {
        const turn = await beginTurn(db, now);
        const change = await decide(turn);
        if (before.housekeeping.undo && invalidatesUndo(change)) {
          change.housekeeping = { undo: null, ...change.housekeeping };
        }
        await saveChange(db, change, onProgress);
        if (change.schedules) await keepAheadOf(turn, now.day);
        const profile = change.profile ?? (change.removeAll ? null : before.profile);
        const overview = await readOverview(db, now);
        return { change, profile, overview, wording: await wordingOf(profile) };
      });
      const housekeeping = { ...before.housekeeping, ...change.housekeeping };
      const revision = before.revision + 1;
      state.setState({ ...shown, now, housekeeping, revision, phase: 'open', stale: false });
      return change;
    }).catch(detectCorruption);
  };

  const write: AppStore['write'] = async (decide, onProgress) => {
    const { wording } = state.getState();
    const change = await save(decide, onProgress);
    void reminders.sync(change.removeAll ? 'diaryReplaced' : 'save');
    // The channels and action buttons are named in the app's language.
    if (state.getState().wording !== wording) void reminders.sync('foreground');
    return change;
  };

  async function reloadDiary() {
    await save(() => ({}));
    void reminders.sync('foreground');
  }

  /** A failed write, as on a full disk, does not make the diary unreadable. */
  async function openWithoutSaving(error: unknown) {
    if (isCorruptionError(error)) throw error;
    const overview = await readOverview(connection, readClock());
    const wording = await wordingOf(state.getState().profile);
    state.setState({ overview, wording, phase: 'open', stale: true });
  }

  async function open() {
    try {
      await prepareDatabase(connection);
      const profile = (await query.storedProfile(connection)) ?? null;
      if (!profile && (await device.files.safetyCopies.list()).length > 0) {
        throw new Error('The database has no profile although safety copies exist');
      }
      state.setState({ profile, housekeeping: await query.housekeeping(connection) });
      await reloadDiary().catch(openWithoutSaving);
    } catch (error) {
      const phase = error instanceof NewerDatabase ? 'newer' : 'damaged';
      state.setState({ phase, profile: null, wording: await wordingOf(null) });
    }
  }

  const replaceDatabase = () =>
    inTurn(async () => {
      await device.database.archiveFile();
      await prepareDatabase(connection);
      state.setState({ housekeeping: NO_HOUSEKEEPING, hasSafetyCopyFailed: false });
    });

  async function refreshState() {
    state.setState({ now: readClock(), textScale: device.textScale() });
    if (state.getState().phase !== 'open') return;
    await reloadDiary().catch(() => state.setState({ stale: true }));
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
