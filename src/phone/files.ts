import { Platform } from 'react-native';

import type { Files } from '../device';
import { backupDirectories } from './backupDirectories';
import { deleteTemporaryDirectories } from './directories';
import { safetyCopies } from './safetyCopies';
import { saveToDirectory } from './saveToDirectory';

export const files: Files = {
  // The dynamic imports keep the document picker and sharing modules out of start-up.
  pick: async () => (await import('./pickFile')).pickFile(),
  share: async (file) => (await import('./shareFile')).shareFile(file),
  saveToDirectory,
  backupDirectories: Platform.OS === 'android' ? backupDirectories : null,
  clearCache: async () => deleteTemporaryDirectories(),
  safetyCopies,
};
