/** Prefixes a formatted `time` with its contracted preposition, which is singular for hour 1. */
export const formatAtTime = (time: string): string =>
  /^0?1:/.test(time) ? `à ${time}` : `às ${time}`;
