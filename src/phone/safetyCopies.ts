import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { Files } from '../device';
import { ensurePrivateDirectory } from './directories';

const getSafetyCopy = (name: string) => new File(ensurePrivateDirectory('safety-copies'), name);

export const safetyCopies: Files['safetyCopies'] = {
  async list() {
    const entries = ensurePrivateDirectory('safety-copies').list();
    return entries.map(({ name }) => name);
  },
  read: async (name) => getSafetyCopy(name).bytes(),
  async write(name, text) {
    // Write, then rename: a killed process must not leave a truncated safety copy.
    const file = new File(ensurePrivateDirectory('partial-writes'), randomUUID());
    await file.write(text);
    await file.move(getSafetyCopy(name), { overwrite: true });
  },
  async remove(name) {
    const file = getSafetyCopy(name);
    if (file.exists) file.delete();
  },
};
