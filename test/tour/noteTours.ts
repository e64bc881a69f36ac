import { THURSDAY_NOON } from '../acceptance/steps';

async function addReading(app, t, value, source) {
  await app.tap(t.today.addInr);
  await app.type(t.inrEditor.value, value);
  await app.tap(t.readingDetails.sources[source]);
  await app.tap(t.common.save);
}

export const NOTE_TOURS = {
  async 'notes and questions'({ app, t, textScale, captureScreen }) {
    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await app.tap(t.notes.title);
    await captureScreen('notes-empty', t.notes.emptyHint);
    await app.tap(t.notes.add);
    await app.tap(t.notes.suggestions[1]);
    await app.tap(t.notes.severalDays);
    await captureScreen('note-editor', t.common.lastDay);
    await app.tap(t.notes.untilEnded);
    await app.tap(t.common.save);
    await captureScreen('notes', t.notes.add);
    await app.tap(t.common.back);
    await app.tap(t.tabs.Today);
    await app.setClock('2027-03-06T12:00Z');
    await addReading(app, t, '3,8', 'meter');
    await app.tap(t.sinceInr.title);
    await captureScreen('since-inr', t.sinceInr.deviations);
    await app.restart();
    await addReading(app, t, '3,1', 'lab');
    await app.see(t.sinceInr.title);
    await app.restart();
    await captureScreen('today-note-and-two-results', t.notes.suggestions[1]);
    await app.tapRow(t.notes.suggestions[1]);
    await captureScreen('note-editor-ongoing', t.notes.endToday);
    await app.tap(t.common.back);
    await app.tap(t.tabs.Calendar);
    await captureScreen('calendar-marks', t.notes.add);
  },
};
