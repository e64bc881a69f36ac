import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Equal from 'lucide-react-native/icons/equal';
import Pill from 'lucide-react-native/icons/pill';

import type { Medicine } from '../../diary/model';
import { isOutdatedPlan, type Plan, showPlanWeeklyTotal } from '../../diary/plan/plan';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { type Glyph, Icon } from '../../ui/Icon';
import { Box, Column, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useAppState } from '../state/store';

type Props = {
  plan: Plan;
  label?: string;
  /** The tablets to count in, if not the profile's: a backup has its own. */
  medicine?: Medicine;
};

function PlanFact({ glyph, text }: { glyph: Glyph; text: string }) {
  const { largeText } = useEnvironment();
  return (
    <Row>
      {!largeText && <Icon glyph={glyph} size={18} />}
      <Hint>{text}</Hint>
    </Row>
  );
}

/** A plan in words, with its tablets, period and weekly total. */
export function PlanSummary({ plan, label, medicine }: Props) {
  const { t, f } = useLocalization();
  const profile = useAppState((state) => state.profile);
  const currentMedicine = medicine ?? profile ?? plan;
  const total = showPlanWeeklyTotal(plan, currentMedicine);
  return (
    <Box>
      {label ? <Hint>{label}</Hint> : null}
      {f.describePlan(plan, currentMedicine).map((line) => (
        <Text key={line} variant="heading">
          {line}
        </Text>
      ))}
      {isOutdatedPlan(plan, currentMedicine) && <Text>{t.amounts.outdatedWhy}</Text>}
      <Column gap="xs">
        <PlanFact glyph={CalendarDays} text={f.formatPlanPeriod(plan)} />
        <PlanFact glyph={Pill} text={f.describeDoseMedicine(plan, currentMedicine)} />
        {total && <PlanFact glyph={Equal} text={f.describeWeeklyTotal(total)} />}
      </Column>
    </Box>
  );
}
