import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { TextFile } from '../device';

const CANCELLED_ERROR_CODE =
  Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';

export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === CANCELLED_ERROR_CODE) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  const { name, ext } = Paths.parse(fileName);
  let candidate = fileName;
  for (let suffix = 2; new File(directory, candidate).exists; suffix++) {
    candidate = `${name}-${suffix}${ext}`;
  }
  return candidate;
}

export async function saveToDirectory({
  name,
  mimeType,
  text,
}: TextFile): Promise<Uint8Array | null> {
  const directory = await pickDirectory();
  if (!directory) return null;
  // If `name` exists, `createFile` adds a suffix on Android and throws on iOS.
  const fileName = Platform.OS === 'ios' ? findUnusedName(directory, name) : name;
  const file = directory.createFile(fileName, mimeType);
  await file.write(text);
  return file.bytes();
}
