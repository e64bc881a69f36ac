import { useState } from 'react';

import { AMOUNT_SCALE, QUARTER_TABLET } from '../../diary/amounts/amount';
import { MAX_AMOUNTS, stepAmount } from '../../diary/amounts/limits';
import type { CombinationPart } from '../../diary/model';
import { isCurrentCombination, isValidCombination } from '../../diary/supply/combinations';
import { sumPartsMg } from '../../diary/supply/dayTablets';
import { listStrengths } from '../../diary/supply/strengths';
import type { AppStore } from '../../store/state';
import { deleteCombination, saveCombination } from '../../store/supply/combinations';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { ErrorText } from '../../ui/inputs/Field';
import { Stepper } from '../../ui/inputs/Stepper';
import { Box, Column, ListBox, Row, SideBySide, Spoken } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { Hint, Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useAction } from '../state/useAction';
import { CombinationView, StrengthIcon } from './LabelledTablets';
import { useTabletContext } from './useTabletContext';

const HALF_TABLET = AMOUNT_SCALE / 2;

type PartProps = { part: CombinationPart; step: number; onChange: (count: number) => void };

function PartStepper({ part: { strength, count }, step, onChange }: PartProps) {
  const { f } = useLocalization();
  return (
    <Box>
      <SideBySide minColumnWidth={150}>
        <Row gap="m">
          <StrengthIcon strength={strength} />
          <Text variant="heading">{f.formatStoredMg(strength)}</Text>
        </Row>
        <Stepper
          label={f.describeStrength(strength)}
          next={(direction) => stepAmount(count, direction, { step, highest: MAX_AMOUNTS.tablet })}
          spoken={f.formatTabletCount}
          onChange={onChange}
        >
          <Text variant="title" centred aria-label={f.formatTabletCount(count)}>
            {f.formatFigure({ value: count / AMOUNT_SCALE, unit: 'tablet' })}
          </Text>
        </Stepper>
      </SideBySide>
    </Box>
  );
}

export function CombinationScreen({ route }: RouteProps<'Combination'>) {
  const { amount } = route.params;
  const { t, f } = useLocalization();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const { profile, combinations } = useTabletContext();
  const savedParts =
    combinations.filter(isCurrentCombination).find((saved) => saved.amount === amount)?.parts ?? [];
  const { draft, updateDraft, hasUnsavedChanges } = useDraft({
    parts: listStrengths(profile)
      .map(
        ({ strength }) =>
          savedParts.find((part) => part.strength === strength) ?? { strength, count: 0 },
      )
      .reverse(),
  });
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);
  const [usesQuarters, setUsesQuarters] = useState(
    savedParts.some(({ count }) => count % HALF_TABLET > 0),
  );
  const [showsMismatch, setShowsMismatch] = useState(false);
  const parts = draft.parts.filter(({ count }) => count > 0);

  function setCount(strength: number, count: number) {
    updateDraft({
      parts: draft.parts.map((part) => (part.strength === strength ? { strength, count } : part)),
    });
    setShowsMismatch(false);
  }

  async function submitForm(store: AppStore) {
    if (!isValidCombination({ amount, parts })) return setShowsMismatch(true);
    await saveCombination(store, { amount, parts });
    leaveScreen();
    return t.common.saved;
  }

  async function confirmDeletion(store: AppStore) {
    const question = { title: f.formatTablets(savedParts), message: t.combinations.removeMessage };
    if (!(await askConfirmation(question, t.combinations.remove))) return null;
    await deleteCombination(store, amount);
    leaveScreen();
    return t.common.saved;
  }

  const footer = (
    <Column>
      <Text variant="heading" aria-live="polite">
        {t.common.labelled(t.combinations.total, f.formatMg(sumPartsMg(parts)))}
      </Text>
      {showsMismatch && <ErrorText>{t.validationErrors.combinationMismatch}</ErrorText>}
      <Button kind="main" label={t.common.save} onPress={() => runAction(submitForm)} />
    </Column>
  );
  return (
    <Page title={t.combinations.editorTitle(f.formatStoredMg(amount))} footer={footer}>
      <Hint>{t.combinations.hint}</Hint>
      <Column>
        {draft.parts.map((part) => (
          <PartStepper
            key={part.strength}
            part={part}
            step={usesQuarters ? QUARTER_TABLET : HALF_TABLET}
            onChange={(count) => setCount(part.strength, count)}
          />
        ))}
      </Column>
      {parts.length > 0 && (
        <Spoken label={f.formatSpokenTablets(parts)}>
          <CombinationView parts={parts} />
        </Spoken>
      )}
      <ListBox>
        <SwitchRow
          label={t.combinations.quarters}
          value={usesQuarters}
          onChange={setUsesQuarters}
        />
      </ListBox>
      {savedParts.length > 0 && (
        <Button
          kind="danger"
          label={t.combinations.remove}
          onPress={() => runAction(confirmDeletion)}
        />
      )}
    </Page>
  );
}
