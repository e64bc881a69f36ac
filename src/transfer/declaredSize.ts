// A diary can outgrow the limits on foreign files. The app's own file then starts with its exact
// size in bytes, which raises them. Once it is cut off or added to, they apply again.

const DIGIT_COUNT = 12;
const DECLARATION = new RegExp(String.raw`^\W*fileSize\W+(\d{${DIGIT_COUNT}})`);

/** The declaration lies within this many bytes of the start. */
export const DECLARATION_BYTE_COUNT = 40;

/** `formatPrefix` must write the word `fileSize`, then punctuation, then `digits`. */
export function declareFileSize(formatPrefix: (digits: string) => string, body: string): string {
  const createPrefix = (size: number) => formatPrefix(String(size).padStart(DIGIT_COUNT, '0'));
  return createPrefix(new TextEncoder().encode(createPrefix(0) + body).length) + body;
}

export function hasDeclaredSize(firstBytes: Uint8Array, fileSize: number): boolean {
  const start = new TextDecoder().decode(firstBytes.subarray(0, DECLARATION_BYTE_COUNT));
  return Number(DECLARATION.exec(start)?.[1]) === fileSize;
}
