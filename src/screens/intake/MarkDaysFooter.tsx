import type { Intake } from '../../diary/model';
import { type Day, getEnclosingSpan } from '../../diary/time/day';
import { saveDoseOutcomes, undoDoses } from '../../store/intake/intakes';
import { Button, ButtonRow } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useEnvironment } from '../../ui/environment';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useAction } from '../state/useAction';
import { useIntakeQuestions } from './useIntakeQuestions';

const OUTCOMES = ['taken', 'notTaken'] as const;

export type MarkedDays = { days: Day[]; outcome: Intake['outcome'] };

type Props = {
  selectedDays: Day[];
  /** The last marking, while it can be undone. */
  marked: MarkedDays | null;
  onChange: (marked: MarkedDays | null) => void;
};

export function MarkDaysFooter({ selectedDays, marked, onChange }: Props) {
  const { localization, largeText } = useEnvironment();
  const { t, f } = localization;
  const { askChoice } = useDialogs();
  const saveWithQuestions = useIntakeQuestions();
  const runAction = useAction();
  const labels = { taken: t.confirming.markTaken, notTaken: t.unconfirmed.markNotTaken };
  const countText = t.intake.days(selectedDays.length);
  const isDisabled = selectedDays.length === 0;

  const markDays = (outcomes: readonly Intake['outcome'][]) =>
    runAction(async (store) => {
      const span = getEnclosingSpan(selectedDays);
      const outcome = await askChoice(
        { title: countText, message: f.formatSpan(span) },
        outcomes.map((value) => ({ label: labels[value], value })),
      );
      if (!outcome) return null;
      const isSaved = await saveWithQuestions({ date: span.to }, async (answers) => {
        const { intakes = [] } = await saveDoseOutcomes(store, selectedDays, outcome, answers);
        onChange({ days: intakes.map(({ date }) => date), outcome });
      });
      return isSaved ? t.common.saved : null;
    });

  const undoMarking = ({ days }: MarkedDays) =>
    runAction(async (store) => {
      await undoDoses(store, days);
      onChange(null);
      return t.confirming.undone;
    });

  if (marked && isDisabled) {
    return (
      <Row wraps spread>
        <Text>
          {t.common.labelled(t.intake.days(marked.days.length), t.states[marked.outcome])}
        </Text>
        <Button label={t.common.undo} onPress={() => undoMarking(marked)} />
      </Row>
    );
  }
  // Two buttons in large text would leave no room for the list, so the dialog offers the choice.
  if (largeText) {
    const label = isDisabled ? t.intake.mark : t.common.labelled(t.intake.mark, countText);
    return <Button disabled={isDisabled} label={label} onPress={() => markDays(OUTCOMES)} />;
  }
  return (
    <ButtonRow>
      {OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          grows
          disabled={isDisabled}
          label={labels[outcome]}
          onPress={() => markDays([outcome])}
        />
      ))}
    </ButtonRow>
  );
}
