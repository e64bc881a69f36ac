import { memo } from 'react';

import { hasDose } from '../../diary/plan/dose';
import { earlier, later } from '../../diary/time/day';
import type { ImportEntries } from '../../transfer/csv/types';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { FactRow } from '../../ui/rows';

type Props = { header: string[]; entries: ImportEntries; unchangedCount: number };

export const ImportSummary = memo(function ImportSummary({
  header,
  entries,
  unchangedCount,
}: Props) {
  const { t, f } = useLocalization();
  const messages = t.csvImport;
  const doses = entries.doses.filter(hasDose);
  const dates = [...entries.doses, ...entries.readings].map(({ date }) => date);
  const medicines = [...new Set(doses.filter(({ amount }) => amount !== 0).map(f.medicine))];
  const mappedIndexes = Object.values(entries.columns);
  const ignoredNames = [
    ...header.filter((name, index) => name.trim() && !mappedIndexes.includes(index)),
    ...entries.ignoredMedicines,
  ];
  return (
    <Section title={messages.rowCounts(entries.validRowCount, entries.skippedRows.length)}>
      <ListBox>
        <FactRow label={t.backup.doses} value={String(doses.length)} />
        <FactRow label={t.backup.readings} value={String(entries.readings.length)} />
        {dates.length > 0 && (
          <FactRow
            label={t.common.period}
            value={f.span({ from: dates.reduce(earlier), to: dates.reduce(later) })}
          />
        )}
        {medicines.length > 0 && <FactRow label={t.medicine.drug} value={medicines.join('; ')} />}
        {unchangedCount > 0 && (
          <FactRow label={messages.unchanged} value={String(unchangedCount)} />
        )}
        {ignoredNames.length > 0 && (
          <FactRow label={messages.leftOut} value={ignoredNames.join(', ')} />
        )}
      </ListBox>
    </Section>
  );
});
