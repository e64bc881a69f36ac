import { groupPlans } from '../../diary/plan/plan';
import type { MedicineSwitch } from '../../diary/tablets/medicineChange';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { PlanSummary } from '../plan/PlanSummary';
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
      {groupPlans(obsoleteSchedules).map((plan) => (
        <PlanSummary key={plan.id} plan={plan} />
      ))}
      {obsoleteOverrides.length > 0 && (
        <CappedList
          items={obsoleteOverrides}
          row={(dose) => (
            <FactRow
              key={dose.date}
              label={f.formatDay(dose.date, 'short')}
              value={f.describePlannedAmount(dose, profile)}
            />
          )}
        />
      )}
    </Page>
  );
}
