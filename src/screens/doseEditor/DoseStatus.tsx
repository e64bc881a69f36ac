import { View } from 'react-native';

import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { Button, ButtonRow } from '../../ui/Button';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { Box, Row } from '../../ui/layout';
import { StateMark } from '../../ui/StateMark';
import { Hint, Text } from '../../ui/Text';
import { useAlreadyDueText } from '../intake/useAlreadyDueText';
import { useConfirming } from '../intake/useConfirming';
import { useAppState, useProfile, useToday } from '../state/store';

export function DoseStatus({ dose }: { dose: Dose }) {
  const { t, f } = useLocalization();
  const { largeText } = useEnvironment();
  const today = useToday();
  const { tap, undo, editTime, markNotTaken, listMoves, moveIntake } = useConfirming();
  const nearbyDoses = useAppState(({ overview }) => overview.doses);
  const isAnswerAwaited = useAppState(({ overview }) => !!overview.awaitedReading);
  const profile = useProfile();
  const alreadyDueText = useAlreadyDueText(dose);
  const state = getDoseState(dose, today);
  const isDueToday = state === 'planned' && dose.date === today;
  const detail = f.stateDetail(dose, profile, today);
  const actions = [
    { when: isDueToday || !!alreadyDueText, label: t.confirming.markTaken, act: tap },
    { when: isDueToday, label: t.states.notTaken, act: markNotTaken },
    { when: state === 'missed', label: t.confirming.record, act: tap },
    { when: dose.outcome !== 'unconfirmed', label: t.common.undo, act: undo },
    { when: state === 'taken', label: t.confirming.editTime, act: editTime },
    ...listMoves(dose, nearbyDoses).map(({ label, target }) => ({
      when: true,
      label,
      act: () => moveIntake(dose, target),
    })),
  ].filter(({ when }) => when);
  return (
    <Box gap="m">
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        {!largeText && <StateMark state={state} size={24} />}
        <View style={{ flex: 1 }}>
          <Text variant="heading">{f.state(dose, today)}</Text>
          {dose.takenAmount !== null && (
            <Text variant="strong" colour="attention">
              {t.common.labelled(t.takenAmount.total, f.doseAmount(dose, profile, today))}
            </Text>
          )}
          {alreadyDueText ? <Text colour="attention">{alreadyDueText}</Text> : null}
          {isDueToday && isAnswerAwaited && (
            <Text colour="attention">{t.clinicAnswer.notEntered}</Text>
          )}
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
