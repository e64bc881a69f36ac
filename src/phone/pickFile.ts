import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../device';
import { createCacheDirectory } from './directories';

/** `File.slice` would read the whole file first. */
async function readFirstBytes(file: File, byteCount: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Android providers report inconsistent MIME types for CSV and JSON, and disable mismatches.
    type: '*/*',
    // iOS always copies the file to its temporary directory, which `clearCache` does not cover.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  await file.move(createCacheDirectory());
  return {
    name: asset.name,
    size: file.size,
    bytes: (byteCount) => (byteCount ? readFirstBytes(file, byteCount) : file.bytes()),
  };
}
