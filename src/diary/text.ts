export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

/** Above the fields' limits, because saving can join several notes. */
export const MAX_SAVED_TEXT_LENGTH = 10_000;

/** SQLite's text functions and most spreadsheets end a text at its first NUL. */
export const removeNulCharacters = (text: string): string => text.replaceAll('\0', '');

export const trimToNull = (text: string | null): string | null =>
  (text && removeNulCharacters(text).trim()) || null;

/** Searches `value` at any depth. */
export function findLongestTextLength(value: unknown): number {
  if (typeof value === 'string') return value.length;
  if (typeof value !== 'object' || value === null) return 0;
  return Object.values(value).reduce<number>(
    (length, part) => Math.max(length, findLongestTextLength(part)),
    0,
  );
}

/** Removes `phrase`, and the separator that `appendText` put beside it. */
export const removeText = (text: string, phrase: string): string =>
  text
    .split(';')
    .flatMap((part) => (part.trim() === phrase ? [] : part.replace(phrase, '')))
    .join(';')
    .trim();

/** Appends `addition` to `text`, unless `text` already contains it. */
export function appendText(text: string | null, addition: string | null): string | null {
  const first = trimToNull(text);
  const second = trimToNull(addition);
  if (first === null || second === null) return first ?? second;
  return first.includes(second) ? first : `${first}; ${second}`;
}
