import type { MedicineSwitch } from '../../diary/tablets/medicineChange';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { PlanRows } from '../plan/PlanRows';
import { useProfile } from '../state/store';

type Props = { preview: MedicineSwitch; onConfirm: () => unknown };

/** The coming doses that a change of tablets removes, to be confirmed. */
export function ObsoleteDoses({ preview, onConfirm }: Props) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const { obsoleteSchedules, obsoleteOverrides } = preview;
  return (
    <Page
      title={t.medicine.removeTitle}
      footer={<Button kind="danger" label={t.medicine.remove} onPress={onConfirm} />}
    >
      <Notice attention message={t.medicine.removeMessage} />
      {obsoleteSchedules.map((schedule) => (
        <PlanRows key={schedule.id} plan={schedule} />
      ))}
      {obsoleteOverrides.length > 0 && (
        <CappedList
          items={obsoleteOverrides}
          row={(dose) => (
            <FactRow
              key={dose.date}
              label={f.day(dose.date, 'short')}
              value={f.describePlannedAmount(dose, profile)}
            />
          )}
        />
      )}
    </Page>
  );
}
