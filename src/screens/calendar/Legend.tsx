import { useLocalization } from '../../ui/environment';
import { Row } from '../../ui/layout';
import { StateMark } from '../../ui/StateMark';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useProfile } from '../state/store';

const MARKS = [
  'taken',
  'planned',
  'missed',
  'notTaken',
  'differentAmount',
  'note',
  'reading',
  'appointment',
] as const;

export function Legend() {
  const { t } = useLocalization();
  const { unit } = useProfile();
  const labels = {
    ...t.states,
    missed: t.common.labelled(t.states.missed, t.states.notConfirmed),
    note: t.states.hasNote,
    reading: t.inrEditor.title,
    appointment: t.check.title,
  };
  return (
    <Row wraps aria-hidden gap="m" style={{ rowGap: SPACE.xs }}>
      <Text variant="small" colour="soft">
        {t.calendar.amountsIn[unit]}
      </Text>
      {MARKS.map((mark) => (
        <Row key={mark} gap="xs">
          <StateMark state={mark} size={16} />
          <Text variant="small" colour="soft">
            {labels[mark]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
