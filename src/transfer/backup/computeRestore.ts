import { hasSameTablets } from '../../diary/amounts/amount';
import { RECORD_LISTS } from '../../diary/change';
import type { RestoreStatus } from '../../diary/deviceState';
import type { Diary, Profile, RecordContext } from '../../diary/model';
import { findNextDueDose } from '../../diary/plan/resolveDay';
import { applyMedicineSwitch } from '../../diary/tablets/medicineChange';
import { addDays, type Day, type Span } from '../../diary/time/day';
import { getEpochMs, type Instant, type Now } from '../../diary/time/instant';
import {
  compareComingWeek,
  countLostEntries,
  type DayComparison,
  listLostPauses,
} from './compareDiaries';
import { isSameDiary } from './diaryIdentity';
import type { Backup } from './parseBackup';
import { copyIntakes, listRecentIntakes } from './recentDoses';
import { findUnusualEntries, removeUnusualEntries, type UnusualEntries } from './unusualEntries';

/** What a backup is restored over. */
export type RestoreTarget = {
  /** Null on a new phone, or if the database is unreadable. */
  current: Diary | null;
  /** If `current` is itself a restore with no entry since: the diary from before that run of restores. */
  original: Diary | null;
};

export type RestoreOptions = {
  keepRecentDoses: boolean;
  /** The patient has other tablets than the backup, so its upcoming tablet doses must not return. */
  keepCurrentMedicine?: boolean;
  removeUnusual?: boolean;
};

export type RestoreResult = {
  diary: Diary;
  /** The backup is not of the diary that the patient last made an entry in. */
  isOtherDiary: boolean;
  /** The profile on the phone, if its tablets differ from the backup's. */
  otherMedicine: Profile | null;
  unusual: UnusualEntries;
  /** The days that `keepRecentDoses` applies to. */
  recentDoseDates: Day[];
  /** Null if the phone has no version of the backup's diary to compare with. */
  lostEntryCount: number | null;
  lostPauses: Span[];
  comingWeek: DayComparison[];
};

/** Used for both the preview and the save. */
export async function computeRestore(
  backup: Backup,
  { current, original }: RestoreTarget,
  options: RestoreOptions,
  context: RecordContext,
): Promise<RestoreResult> {
  const { now } = context;
  const ownDiary = original ?? current;
  const sameDiaries = [original, current]
    .filter((candidate) => candidate !== null)
    .filter((candidate) => isSameDiary(candidate, backup.diary));
  const baseline = sameDiaries.at(-1) ?? ownDiary;
  const otherMedicine =
    baseline && !hasSameTablets(baseline.profile, backup.diary.profile) ? baseline.profile : null;
  const unusual = findUnusualEntries(backup, now.day);

  const diaryId =
    backup.diary.profile.diaryId ?? sameDiaries.at(-1)?.profile.diaryId ?? context.newId();
  let diary: Diary = { ...backup.diary, profile: { ...backup.diary.profile, diaryId } };
  if (options.removeUnusual) diary = removeUnusualEntries(diary, unusual, now);
  if (options.keepCurrentMedicine && otherMedicine) {
    diary = applyMedicineSwitch(diary, otherMedicine, context);
  }
  const recentDoseDates = new Set<Day>();
  for (const source of sameDiaries) {
    const intakes = listRecentIntakes(source, diary, now);
    for (const { date } of intakes) recentDoseDates.add(date);
    if (options.keepRecentDoses) diary = copyIntakes(intakes, source, diary);
    // A restore does not change the real box, so its contents are compared with the restored plan.
    const { pillBoxDays } = source;
    if (pillBoxDays.some(({ date }) => date >= now.day)) diary = { ...diary, pillBoxDays };
  }

  const lostEntryCounts = await Promise.all(
    sameDiaries.map((source) => countLostEntries(source, diary)),
  );
  return {
    diary,
    isOtherDiary: ownDiary !== null && !sameDiaries.includes(ownDiary),
    otherMedicine,
    unusual,
    recentDoseDates: [...recentDoseDates].sort(),
    lostEntryCount: lostEntryCounts.length > 0 ? Math.max(...lostEntryCounts) : null,
    lostPauses: ownDiary ? listLostPauses(ownDiary, diary, now.day) : [],
    comingWeek: compareComingWeek(current, diary, now.day),
  };
}

/** Returns the latest of `instants` that is not in the future. */
function findLatestPastInstant(instants: (Instant | null)[], now: Now): Instant | null {
  return instants
    .filter((instant) => instant !== null)
    .filter((instant) => getEpochMs(instant) <= now.epochMs)
    .reduce<Instant | null>(
      (latest, instant) => (latest && getEpochMs(latest) > getEpochMs(instant) ? latest : instant),
      null,
    );
}

/** For a file with no usable date, this is the time of its newest record. */
function findBackupTime({ diary, exportedAt }: Backup, now: Now): Instant | null {
  if (exportedAt && getEpochMs(exportedAt) <= now.epochMs) return exportedAt;
  const creationTimes = RECORD_LISTS.flatMap(({ name }) =>
    diary[name].map((record) => ('createdAt' in record ? record.createdAt : null)),
  );
  return findLatestPastInstant(creationTimes, now);
}

/** `previous` is the status of the patient's own diary, from before any run of restores. */
export function computeRestoreStatus(
  backup: Backup,
  { diary, isOtherDiary, lostEntryCount }: RestoreResult,
  previous: RestoreStatus,
  now: Now,
): RestoreStatus {
  const previousBackupAt = isOtherDiary ? null : previous.lastBackupAt;
  // A safety copy is lost with the phone. A file holds every entry of the diary, however old it is.
  const backupStatus = backup.isSafetyCopy
    ? { lastBackupAt: previousBackupAt, backupPostponedOn: previous.backupPostponedOn }
    : {
        lastBackupAt:
          findLatestPastInstant([previousBackupAt, backup.exportedAt], now) ?? now.instant,
        backupPostponedOn: now.day,
      };
  return {
    ...backupStatus,
    askIfPlanCurrent: findNextDueDose(diary, addDays(now.day, -1)) !== undefined,
    missingEntriesSince:
      lostEntryCount === 0 && !isOtherDiary
        ? previous.missingEntriesSince
        : findBackupTime(backup, now),
  };
}
