export const textOrNull = (text: string | null): string | null => text?.trim() || null;

/** Removes `phrase`, and the separator that `appendText` put beside it. */
export const removeText = (text: string, phrase: string): string =>
  text
    .split(';')
    .flatMap((part) => (part.trim() === phrase ? [] : part.replace(phrase, '')))
    .join(';')
    .trim();

/** Adds to a note or comment, unless it says so already. */
export function appendText(text: string | null, addition: string | null): string | null {
  const [first, second] = [textOrNull(text), textOrNull(addition)];
  if (first === null || second === null) return first ?? second;
  return first.includes(second) ? first : `${first}; ${second}`;
}
