import { loadFflate } from './lazyLibraries';

/** "PK\1\2" starts each entry of a zip's central directory, whose CRC-32 field is at byte 16. */
const ENTRY_SIGNATURE = 0x02014b50;
const CHECKSUM_OFFSET = 16;

function computeChecksum(bytes: Uint8Array): number {
  const stream = new (loadFflate().ZipPassThrough)('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc;
}

/** True if `zipBytes` declares the CRC-32 of each of `contents`. Neither fflate nor SheetJS checks it. */
export function hasValidChecksums(zipBytes: Uint8Array, contents: readonly Uint8Array[]): boolean {
  const unmatchedChecksums = new Set(contents.map(computeChecksum));
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  // The directory is at the end of the file.
  for (let index = zipBytes.length - CHECKSUM_OFFSET - 4; index >= 0; index--) {
    if (unmatchedChecksums.size === 0) break;
    if (view.getUint32(index, true) === ENTRY_SIGNATURE) {
      unmatchedChecksums.delete(view.getInt32(index + CHECKSUM_OFFSET, true));
    }
  }
  return unmatchedChecksums.size === 0;
}
