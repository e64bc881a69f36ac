import type { Clock } from '../device';

export const clock: Clock = {
  epochMs: () => Date.now(),
  // A formatter keeps the time zone that it was created in, so it is not cached.
  zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
