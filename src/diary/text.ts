export const textOrNull = (text: string | null): string | null => text?.trim() || null;

/** Adds to a note or comment, unless it says so already. */
export function appendText(text: string | null, addition: string | null): string | null {
  const [first, second] = [textOrNull(text), textOrNull(addition)];
  if (first === null || second === null) return first ?? second;
  return first.includes(second) ? first : `${first}; ${second}`;
}
