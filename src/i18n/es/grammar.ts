/** Prefixes a formatted `time` with its preposition and article, which is singular for hour 1. */
export const formatAtTime = (time: string): string =>
  /^0?1:/.test(time) ? `a la ${time}` : `a las ${time}`;
