// The lock and the weekly backup must outlast the database, so a file beside the safety copies repeats them.
import type { Device } from '../device';
import { type DeviceState, INITIAL_DEVICE_STATE } from '../diary/deviceState';

const FILE_NAME = 'protections.json';

type Protections = Pick<DeviceState, 'lock' | 'backupDirectory'>;

export const selectProtections = ({ lock, backupDirectory }: Protections): Protections => ({
  lock,
  backupDirectory,
});

export const hasSameProtections = (a: Protections, b: Protections): boolean =>
  a.lock === b.lock && a.backupDirectory === b.backupDirectory;

export function writeProtections({ files }: Device, deviceState: DeviceState): Promise<void> {
  return deviceState.lock || deviceState.backupDirectory
    ? files.safetyCopies.write(FILE_NAME, JSON.stringify(selectProtections(deviceState)))
    : files.safetyCopies.remove(FILE_NAME);
}

/** Never rejects: a damaged file must not block the recovery. */
export async function readProtections({ files, logError }: Device): Promise<Protections> {
  try {
    if ((await files.safetyCopies.list()).includes(FILE_NAME)) {
      const text = new TextDecoder().decode(await files.safetyCopies.read(FILE_NAME));
      return selectProtections(JSON.parse(text) as Protections);
    }
  } catch (error) {
    logError(error);
  }
  return selectProtections(INITIAL_DEVICE_STATE);
}
