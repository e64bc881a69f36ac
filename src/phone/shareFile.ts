import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from '../device';
import { createCacheDirectory } from './directories';

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(createCacheDirectory(), name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}
