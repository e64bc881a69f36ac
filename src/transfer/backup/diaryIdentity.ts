import { RECORD_LISTS } from '../../diary/change';
import type { Diary } from '../../diary/model';
import { normalizeSearchText } from '../../diary/tablets/drugs';

const collectRecordIds = (diary: Diary) =>
  new Set(
    RECORD_LISTS.flatMap(({ name }) =>
      diary[name].flatMap((record) => ('id' in record ? record.id : [])),
    ),
  );

/** The share of the smaller diary's record ids that the other diary has too. */
function computeSharedIdFraction(a: Diary, b: Diary): number {
  const [idsOfA, idsOfB] = [collectRecordIds(a), collectRecordIds(b)];
  const sharedCount = [...idsOfA].filter((id) => idsOfB.has(id)).length;
  return sharedCount && sharedCount / Math.min(idsOfA.size, idsOfB.size);
}

/** A restore under format 1 could copy a few doses into someone else's diary. */
const MIN_SHARED_ID_FRACTION = 0.25;

/**
 * A format 1 file has no diary id, and two phones that convert one diary give it different ids.
 * Those cases are decided by the patient's name and the record ids.
 */
export function isSameDiary(a: Diary, b: Diary): boolean {
  const hasIds = a.profile.diaryId !== null && b.profile.diaryId !== null;
  if (hasIds && a.profile.diaryId === b.profile.diaryId) return true;

  const nameOfA = normalizeSearchText(a.profile.patientName ?? '');
  const nameOfB = normalizeSearchText(b.profile.patientName ?? '');
  const hasNames = nameOfA !== '' && nameOfB !== '';
  if (hasNames && nameOfA !== nameOfB) return false;
  return (hasNames && !hasIds) || computeSharedIdFraction(a, b) >= MIN_SHARED_ID_FRACTION;
}
