import { View } from 'react-native';

import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { Button, ButtonRow } from '../../ui/Button';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { StateMark } from '../../ui/indicators/StateMark';
import { Box, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useAlreadyDueText } from '../intake/useAlreadyDueText';
import { useConfirming } from '../intake/useConfirming';
import { useAppState, useProfile, useToday } from '../state/store';

export function DoseStatus({ dose }: { dose: Dose }) {
  const { t, f } = useLocalization();
  const { largeText } = useEnvironment();
  const today = useToday();
  const { tapDose, undoIntake, editTime, markNotTaken, listMoves, moveIntake } = useConfirming();
  const nearbyDoses = useAppState(({ overview }) => overview.doses);
  const isAnswerAwaited = useAppState(({ overview }) => !!overview.awaitedReading);
  const profile = useProfile();
  const alreadyDueText = useAlreadyDueText(dose);
  const state = getDoseState(dose, today);
  const isDueToday = state === 'planned' && dose.date === today;
  const detail = f.formatStateDetail(dose, profile, today);
  const actions = [
    {
      isShown: isDueToday || !!alreadyDueText,
      label: t.confirming.markTaken,
      runStatusAction: tapDose,
    },
    { isShown: isDueToday, label: t.states.notTaken, runStatusAction: markNotTaken },
    { isShown: state === 'missed', label: t.confirming.record, runStatusAction: tapDose },
    { isShown: dose.outcome !== 'unconfirmed', label: t.common.undo, runStatusAction: undoIntake },
    { isShown: state === 'taken', label: t.confirming.editTime, runStatusAction: editTime },
    ...listMoves(dose, nearbyDoses).map(({ label, target }) => ({
      isShown: true,
      label,
      runStatusAction: () => moveIntake(dose, target),
    })),
  ].filter(({ isShown }) => isShown);
  return (
    <Box gap="m">
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        {!largeText && <StateMark state={state} size={24} />}
        <View style={{ flex: 1 }}>
          <Text variant="heading">{f.formatDoseState(dose, today)}</Text>
          {dose.takenAmount !== null && (
            <Text variant="strong" colour="attention">
              {t.common.labelled(t.takenAmount.total, f.formatDoseAmount(dose, profile, today))}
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
          {actions.map(({ label, runStatusAction }) => (
            <Button key={label} grows label={label} onPress={() => runStatusAction(dose)} />
          ))}
        </ButtonRow>
      )}
    </Box>
  );
}
