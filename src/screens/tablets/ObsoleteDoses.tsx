import type { Dose } from '../../diary/model';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useProfile, useToday } from '../state/store';

/** The coming doses that a change of tablets removes, to be confirmed. */
export function ObsoleteDoses({ doses, onConfirm }: { doses: Dose[]; onConfirm: () => unknown }) {
  const { t, f } = useLocalization();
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
