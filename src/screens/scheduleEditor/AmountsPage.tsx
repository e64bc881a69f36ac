import { useMemo } from 'react';

import { groupPlans, type Plan } from '../../diary/plan/plan';
import { isDraftComplete } from '../../diary/plan/scheduleDraft';
import { getSupportedSpan } from '../../diary/time/day';
import { previewDraft } from '../../store/plan/schedules';
import { Button } from '../../ui/Button';
import { useEnvironment } from '../../ui/environment';
import { DayField } from '../../ui/inputs/pickerFields';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useProfile, useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { AmountKeypad } from './AmountKeypad';
import { findEmptyCell } from './cellSelection';
import { DatedWeeks } from './DatedWeeks';
import { DraftSummary } from './DraftSummary';
import { FirstDaysButton } from './FirstDaysButton';
import {
  createDraft,
  getPatternStart,
  type ScheduleFormState,
  setFirstDayCount,
  setStartDate,
} from './formState';
import { PatternFields } from './PatternFields';
import { PlanEndWarning } from './PlanEndWarning';
import { Preview } from './Preview';
import { getCellLabel, useCellEntry } from './useCellEntry';

type Props = {
  form: ScheduleFormState;
  previousPlan: Plan | undefined;
  onChange: (form: ScheduleFormState) => void;
  onSave: () => unknown;
  /** Set if the page of entry methods was passed over. */
  onNewPlan?: () => void;
};

export function AmountsPage({ form, previousPlan, onChange, onSave, onNewPlan }: Props) {
  const { localization, largeText } = useEnvironment();
  const profile = useProfile();
  const { t, f } = localization;
  const supportedSpan = getSupportedSpan(useToday());
  const entry = useCellEntry(form, onChange);
  const draft = useMemo(() => createDraft(form), [form]);
  const { data: review, failure } = useQuery(previewDraft, draft);
  const [plan] = groupPlans(review?.addedSchedules ?? []);
  const selection = { form, selectedId: entry.selectedId, onSelect: entry.selectCell };
  const patternStart = getPatternStart(form);
  const endsTooEarly = form.endDate !== null && form.endDate < patternStart;

  function saveForm() {
    if (!isDraftComplete(draft)) entry.selectCell(findEmptyCell(form, f.firstWeekday));
    onSave();
  }

  const keypad = entry.selectedId && (
    <AmountKeypad
      cellLabel={getCellLabel(form, entry.selectedId, localization)}
      medicine={form}
      usedAmounts={entry.usedAmounts}
      onAmount={entry.enterAmount}
      onOtherAmount={entry.enterOtherAmount}
      onErase={entry.eraseAmount}
    />
  );
  const saveButton = <Button kind="main" label={t.common.save} onPress={saveForm} />;
  // With large text, the keypad and a pinned button together would leave no room for the days.
  const pinsSaveButton = !(largeText && keypad);
  return (
    <Page
      title={t.scheduleEntry.kinds[form.kind]}
      keypad={keypad}
      pinsFooter
      footer={pinsSaveButton && saveButton}
    >
      {onNewPlan && <Button label={t.scheduleEntry.newPlan} onPress={onNewPlan} />}
      <Hint>{f.describeDoseMedicine(form, profile)}</Hint>
      <DayField
        label={t.scheduleEditor.start}
        value={form.startDate}
        within={supportedSpan}
        onChange={(startDate) => entry.changeCells(setStartDate(form, startDate))}
      />
      {form.kind === 'dated' ? (
        <DatedWeeks {...selection} />
      ) : (
        <>
          <PatternFields onChange={entry.changeCells} {...selection} />
          <FirstDaysButton
            startDate={form.startDate}
            dayCount={form.firstDayCount}
            onChange={(dayCount) => entry.changeCells(setFirstDayCount(form, dayCount))}
          />
          {plan && <DraftSummary plan={plan} previousPlan={previousPlan} />}
          <DayField
            label={t.scheduleEditor.end}
            value={form.endDate}
            opensAt={patternStart}
            within={supportedSpan}
            emptyText={t.scheduleEditor.noEnd}
            error={endsTooEarly ? t.validationErrors.endBeforeStart : null}
            onChange={(endDate) => onChange({ ...form, endDate })}
            onClear={() => onChange({ ...form, endDate: null })}
          />
        </>
      )}
      {review && <PlanEndWarning end={review.end} />}
      {!pinsSaveButton && saveButton}
      {failure ?? <Preview startDate={form.startDate} review={review} />}
    </Page>
  );
}
