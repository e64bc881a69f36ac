import { THURSDAY_NOON } from '../acceptance/steps';

export const SUPPLY_TOURS = {
  async 'strengths, stock and the pill box'({ app, t, textScale, captureScreen }) {
    const formatMg = (value) => `${value} ${t.amounts.mg}`;
    const getRowLabel = (strengthMg) => t.strengths.tablets(formatMg(strengthMg));
    const addHalfTablet = (strengthMg) => app.tap(t.common.increase(getRowLabel(strengthMg)));

    await app.install(THURSDAY_NOON, { textScale, sample: 'month' });
    await app.tap(t.tabs.More);
    await app.tap(t.supply.title);
    await app.tapRow(getRowLabel(5));
    await app.type(t.stockFields.count, '8');
    await app.tap(t.supply.beforeDose);
    await captureScreen('stock-count', t.supply.countHint);
    await app.tap(t.common.save);
    await app.tap(t.pillBox.title);
    await captureScreen('pill-box', t.pillBox.countOut);
    await app.tap(t.pillBox.markFilled);
    await app.tapRow(getRowLabel(5));
    await app.tap(t.stockChoices.refill);
    await captureScreen('stock', t.supply.entries);
    await app.tap(t.common.back);
    await app.tap(t.common.back);

    await app.tapRow(t.medicine.title);
    await app.tap(t.strengths.add);
    await app.type(t.strengths.field, '1');
    await app.tap(t.tabletColours.brown);
    await captureScreen('strength', t.strengths.colourHint);
    await app.tap(t.common.save);
    await captureScreen('dialog-move-to-mg', t.strengths.moveTitle);
    await app.tap(t.strengths.move);
    await captureScreen('medicine-strengths', t.strengths.title);
    await app.tap(t.common.back);

    await app.tap(t.tabs.Today);
    await app.tap(new RegExp(t.combinations.add('7.5\\smg')));
    await addHalfTablet(5);
    await addHalfTablet(5);
    await app.tap(t.common.save);
    await captureScreen('combination', t.validationErrors.combinationMismatch);
    for (let halfCount = 0; halfCount < 5; halfCount++) await addHalfTablet(1);
    await app.tap(t.common.save);
    await captureScreen('today-combination', t.pillBox.open);
    await app.tap(t.pillBox.open);
    await captureScreen('pill-box-mismatch', t.pillBox.corrected);
    await app.tap(t.common.back);
    await app.tap(t.tabs.More);
    await app.tap(t.supply.title);
    await captureScreen('supply', t.combinations.title);
  },
};
