const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** An optional byte-order mark, then the start of an object. */
const JSON_START = /^(\xef\xbb\xbf)?\s*\{\s*["}]/;
const JSON_SAMPLE_LENGTH = 100;

/** Goes by content, because Android file providers do not always keep a name's extension. */
export function detectFileKind(bytes: Uint8Array): 'zip' | 'xls' | 'json' | 'text' {
  const startsWith = (signature: number[]) =>
    signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(ZIP_SIGNATURE)) return 'zip';
  if (startsWith(COMPOUND_FILE_SIGNATURE)) return 'xls';
  const firstCharacters = String.fromCharCode(...bytes.subarray(0, JSON_SAMPLE_LENGTH));
  return JSON_START.test(firstCharacters) ? 'json' : 'text';
}
