import { hasReadingBefore } from '../../db/queries';
import {
  editRangeHistory,
  removeRangePeriod,
  type TargetRangeEdit,
} from '../../diary/inr/targetRange';
import { validateProfile } from '../../diary/profile';
import type { Span } from '../../diary/time/day';
import type { AppStore } from '../state';

/** False while a new range and a correction would give the same diary, so that nothing is asked. */
export const needsRangeStartDate = (store: AppStore) =>
  store.read(
    async ({ db, now, profile }) =>
      profile.formerRanges.length > 0 || hasReadingBefore(db, now.day),
  );

export const saveTargetRange = (store: AppStore, edit: TargetRangeEdit) =>
  store.write(({ profile, now }) => ({
    profile: validateProfile({ ...profile, ...editRangeHistory(profile, edit, now.day) }),
  }));

export const deleteTargetRange = (store: AppStore, period: Span) =>
  store.write(({ profile }) => ({
    profile: { ...profile, ...removeRangePeriod(profile, period) },
  }));
