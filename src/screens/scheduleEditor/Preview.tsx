import type { ScheduleDraft } from '../../diary/plan/scheduleDraft';
import { addDays, earlier, listDays } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { AmountRow } from '../plan/AmountRow';

const PREVIEW_DAYS = 14;

export function Preview({ draft }: { draft: ScheduleDraft }) {
  const { t, f } = useLocalization();
  const { startDate, endDate, cycle, firstAmounts = [] } = draft;
  const last = addDays(startDate, PREVIEW_DAYS - 1);
  return (
    <Section title={t.scheduleEditor.preview}>
      <ListBox>
        {listDays({ from: startDate, to: earlier(endDate ?? last, last) }).map((day, index) => (
          <AmountRow
            key={day}
            label={f.day(day, 'short')}
            medicine={draft}
            amount={
              firstAmounts[index] ?? cycle[(index - firstAmounts.length) % cycle.length] ?? null
            }
          />
        ))}
      </ListBox>
    </Section>
  );
}
