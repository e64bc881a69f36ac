import { randomUUID } from 'node:crypto';

import { confirmDose } from '../../src/store/intake/intakes';
import { createTestDevice } from '../stubs/device';
import { createPatient } from './patient';

async function createDiary(tabletCount, settings) {
  const app = await createPatient({
    device: { ...createTestDevice(), newId: randomUUID },
    settings,
  });
  await app.savePlan([tabletCount], { from: '2027-03-01', pastTaken: true });
  return app;
}

/** Takes ½ tablet a day, and has not taken today's. */
export const createOwner = (settings) => createDiary(0.5, { patientName: 'Owner', ...settings });

/** Takes 1½ of the same tablets a day, and has taken today's. */
export async function createSpouse(settings) {
  const app = await createDiary(1.5, {
    patientName: 'Spouse',
    targetLow: 250,
    targetHigh: 350,
    ...settings,
  });
  await confirmDose(app.store, '2027-03-04');
  return app;
}
