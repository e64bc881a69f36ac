import { readdirSync } from 'node:fs';
import path from 'node:path';

// Jest evaluates React Native and the app again for each test file, which takes longer than most
// modules' tests do. So this one file loads them all, each in a `describe` named after it.
const directory = path.join(__dirname, 'screens');

for (const fileName of readdirSync(directory)) {
  describe(`${path.parse(fileName).name}:`, () => {
    jest.requireActual(path.join(directory, fileName));
  });
}
