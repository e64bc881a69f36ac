import type { Medicine } from '../../diary/model';
import type { PlanException } from '../../diary/plan/outlook';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';

type Props = { exceptions: readonly PlanException[]; medicine: Medicine };

/** Names each coming day on which a plan's usual amounts do not apply. */
export function PlanExceptionList({ exceptions, medicine }: Props) {
  const { t, f } = useLocalization();
  if (exceptions.length === 0) return null;
  return (
    <Notice attention message={t.planWording.exceptions}>
      <CappedList
        items={exceptions}
        row={(exception, index) => (
          <FactRow key={index} {...f.describePlanException(exception, medicine)} />
        )}
      />
    </Notice>
  );
}
