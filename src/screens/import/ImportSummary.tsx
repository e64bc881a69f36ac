import { memo } from 'react';

import { hasDose } from '../../diary/plan/dose';
import { getEnclosingSpan } from '../../diary/time/day';
import type { ImportReview } from '../../transfer/import/change/reviewImport';
import type { ImportEntries } from '../../transfer/import/types';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { joinFirstItems } from './tableTexts';

type Props = { sheetNames: string[]; entries: ImportEntries; review: ImportReview };

/** The heading counts the file's rows. The facts beneath it count what would be saved. */
export const ImportSummary = memo(function ImportSummary({ sheetNames, entries, review }: Props) {
  const { t, f } = useLocalization();
  const messages = t.csvImport;
  const { readings, unchangedCount } = review;
  const doses = review.doses.filter(hasDose);
  const noteCount = review.change.notes?.length ?? 0;
  const dates = [review.doses[0], review.doses.at(-1), readings[0], readings.at(-1)].flatMap(
    (record) => record?.date ?? [],
  );
  const firstDosesOfMedicine = doses
    .filter(({ amount }) => amount !== 0)
    .filter(
      ({ drug, strength }, index, all) =>
        drug !== all[index - 1]?.drug || strength !== all[index - 1]?.strength,
    );
  const medicines = [...new Set(firstDosesOfMedicine.map(f.formatMedicine))];
  return (
    <Section title={messages.rowCounts(entries.validRowCount, entries.skippedRows.length)}>
      <ListBox>
        <FactRow label={t.backup.doses} value={String(doses.length)} />
        <FactRow label={t.backup.readings} value={String(readings.length)} />
        {noteCount > 0 && <FactRow label={messages.notes} value={String(noteCount)} />}
        {dates.length > 0 && (
          <FactRow label={t.common.period} value={f.formatSpan(getEnclosingSpan(dates))} />
        )}
        {medicines.length > 0 && (
          <FactRow label={t.medicine.drug} value={joinFirstItems(medicines)} />
        )}
        {sheetNames.length > 1 && (
          <FactRow label={messages.leftOutKinds.sheets} value={joinFirstItems(sheetNames)} />
        )}
        {unchangedCount > 0 && (
          <FactRow label={messages.unchanged} value={String(unchangedCount)} />
        )}
      </ListBox>
    </Section>
  );
});
