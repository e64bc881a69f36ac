import { View } from 'react-native';

import { doseState } from '../../diary/dose';
import type { Dose } from '../../diary/model';
import { Button, ButtonRow } from '../../ui/Button';
import { useWording } from '../../ui/environment';
import { Box, Row } from '../../ui/layout';
import { StateMark } from '../../ui/StateMark';
import { Hint, Text } from '../../ui/Text';
import { useProfile, useToday } from '../shared/store';
import { useConfirming } from '../shared/useConfirming';

export function DoseStatus({ dose }: { dose: Dose }) {
  const { t, f } = useWording();
  const today = useToday();
  const { tap, undo, editTime, markNotTaken } = useConfirming();
  const state = doseState(dose, today);
  const dueToday = state === 'planned' && dose.date === today;
  const detail = f.stateDetail(dose, useProfile(), today);
  const actions = [
    { when: dueToday, label: t.confirming.markTaken, act: tap },
    { when: dueToday, label: t.states.notTaken, act: markNotTaken },
    { when: state === 'missed', label: t.confirming.record, act: tap },
    { when: dose.outcome !== 'unconfirmed', label: t.common.undo, act: undo },
    { when: state === 'taken', label: t.confirming.editTime, act: editTime },
  ].filter(({ when }) => when);
  return (
    <Box>
      <Row gap="m">
        <StateMark state={state} size={24} />
        <View style={{ flex: 1 }}>
          <Text variant="strong">{f.state(dose, today)}</Text>
          {detail ? <Hint>{detail}</Hint> : null}
        </View>
      </Row>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(({ label, act }) => (
            <Button key={label} grows label={label} onPress={() => act(dose)} />
          ))}
        </ButtonRow>
      )}
    </Box>
  );
}
