import { memo } from 'react';

import { buildPlanOutlook } from '../../diary/plan/outlook';
import { getLaterDay } from '../../diary/time/day';
import type { Backup } from '../../transfer/backup/parseBackup';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { OutlookSummary } from '../plan/CurrentPlanSummary';
import { useToday } from '../state/store';

export const BackupSummary = memo(function BackupSummary({ backup }: { backup: Backup }) {
  const { t, f } = useLocalization();
  const today = useToday();
  const { diary, exportedAt } = backup;
  const { profile } = diary;
  const takenDoses = diary.intakes.filter(({ outcome }) => outcome === 'taken');
  const entryDates = [...takenDoses, ...diary.readings].map(({ date }) => date);
  return (
    <>
      <ListBox>
        <FactRow
          label={t.alertCard.fields.patientName}
          value={profile.patientName ?? t.common.notSet}
        />
        <FactRow label={t.medicine.drug} value={f.formatMedicine(profile)} />
        <FactRow label={t.range.title} value={f.formatRange(profile)} />
        {exportedAt && (
          <FactRow label={t.restore.madeOn} value={f.formatInstant(exportedAt, 'date')} />
        )}
        {entryDates.length > 0 && (
          <FactRow
            label={t.restore.lastEntry}
            value={f.formatDay(entryDates.reduce(getLaterDay), 'date')}
          />
        )}
        <FactRow label={t.restore.takenDoses} value={String(takenDoses.length)} />
        <FactRow label={t.backup.readings} value={String(diary.readings.length)} />
      </ListBox>
      <Section title={t.restoreCheck.plan}>
        <OutlookSummary outlook={buildPlanOutlook(diary, today)} medicine={profile} />
      </Section>
    </>
  );
});
