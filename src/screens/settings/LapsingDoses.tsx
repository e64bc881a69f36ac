import type { Dose } from '../../diary/model';
import { Button } from '../../ui/Button';
import { useWording } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';
import { CappedList } from '../shared/CappedList';
import { Page } from '../shared/Page';
import { useProfile, useToday } from '../shared/store';

/** The coming doses that a change of tablets removes, to be confirmed. */
export function LapsingDoses({ doses, onConfirm }: { doses: Dose[]; onConfirm: () => unknown }) {
  const { t, f } = useWording();
  const profile = useProfile();
  const today = useToday();
  return (
    <Page
      title={t.medicine.removeTitle(doses.length)}
      footer={<Button kind="danger" label={t.medicine.remove} onPress={onConfirm} />}
    >
      <Notice attention message={t.medicine.removeMessage} />
      <CappedList
        items={doses}
        row={(dose) => (
          <FactRow
            key={dose.date}
            label={f.day(dose.date, 'short')}
            value={f.doseAmount(dose, profile, today)}
          />
        )}
      />
    </Page>
  );
}
