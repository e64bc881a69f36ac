import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../device';
import { createCacheDirectory } from './directories';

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
  return { name: asset.name, size: file.size, bytes: () => file.bytes() };
}
