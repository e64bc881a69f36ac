import { saveDoseOutcomes, undoDose } from '../../src/store/intake/intakes';
import { createPatient } from './patient';

/**
 * After an INR of 2.4 on 11 February: a week of antibiotics, a dose not taken, a five-day pause with
 * injections, a nosebleed, and today a meter's 3.8 and the lab's 3.1.
 */
export async function createClinicStory(options) {
  const app = await createPatient(options);
  await app.addPause('2027-02-23', '2027-02-27', 'Dental treatment');
  await app.savePlan([1, 1, 1, 1, 1, 1, 1.5], { from: '2026-12-01', pastTaken: true });
  await app.addInr('2026-12-17', 2.6);
  await app.addInr('2027-01-14', 2.2);
  await app.addInr('2027-02-11', 2.4);
  await app.addNote('Antibiotic', '2027-02-13', '2027-02-19');
  await undoDose(app.store, '2027-02-20');
  await saveDoseOutcomes(app.store, ['2027-02-20'], 'notTaken');
  await app.addNote('Heparin injections', '2027-02-23', '2027-02-27');
  await app.addNote('Nosebleed', '2027-03-02');
  await app.addInr('2027-03-04', 3.8, { time: '08:10', source: 'meter' });
  await app.addInr('2027-03-04', 3.1, { time: '11:30', source: 'lab' });
  return app;
}
