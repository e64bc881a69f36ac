import { useState } from 'react';

import {
  getLatestRangePeriod,
  isSameRange,
  type TargetRangeEdit,
} from '../../diary/inr/targetRange';
import type { TargetRange } from '../../diary/model';
import { parseTargetRange } from '../../diary/profile';
import { getLaterDay, getSupportedSpan } from '../../diary/time/day';
import { unwrapParsed } from '../../diary/validation';
import { needsRangeStartDate, saveTargetRange } from '../../store/inr/targetRange';
import type { AppStore } from '../../store/state';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { usePicker } from '../../ui/inputs/usePicker';
import { Page } from '../forms/Page';
import { useConfirmUnusualValues } from '../forms/useConfirmUnusualValues';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { RangeFields } from './RangeFields';
import { RangeHistory } from './RangeHistory';

/** The returned function asks which days `range` holds for. It gives null when cancelled. */
function useAskRangeStart() {
  const { t, f } = useLocalization();
  const messages = t.rangeHistory;
  const profile = useProfile();
  const today = useToday();
  const { askChoice } = useDialogs();
  const { pickDay } = usePicker();

  return async (range: TargetRange): Promise<TargetRangeEdit | null> => {
    const latestStart = getLatestRangePeriod(profile).from;
    const message = `${f.formatRange(profile)} → ${f.formatRange(range)}\n${messages.explanation}`;
    const answer = await askChoice<'new' | 'latest' | 'all'>(
      { title: messages.question, message },
      [
        { label: messages.isNew, value: 'new' },
        ...(profile.formerRanges.length > 0
          ? [
              {
                label: messages.correctSince(f.formatDay(latestStart, 'date')),
                value: 'latest' as const,
              },
            ]
          : []),
        { label: messages.correctAll, value: 'all' },
      ],
    );
    if (answer === null) return null;
    if (answer !== 'new') return { ...range, from: answer === 'latest' ? latestStart : null };

    const validDays = { from: getLaterDay(latestStart, getSupportedSpan(today).from), to: today };
    const from = await pickDay(messages.firstDay, today, validDays);
    return from && { ...range, from };
  };
}

export function TargetRangeScreen() {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const runAction = useAction();
  const askRangeStart = useAskRangeStart();
  const { confirmRange } = useConfirmUnusualValues();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, updateDraft, hasUnsavedChanges } = useDraft({
    low: f.formatInrValue(profile.targetLow),
    high: f.formatInrValue(profile.targetHigh),
  });
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);

  async function submitRange(store: AppStore) {
    setIsSubmitted(true);
    const range = unwrapParsed(parseTargetRange(draft));
    if (!isSameRange(range, profile)) {
      if (!(await confirmRange(range))) return null;
      const rangeEdit = (await needsRangeStartDate(store))
        ? await askRangeStart(range)
        : { ...range, from: null };
      if (!rangeEdit) return null;
      await saveTargetRange(store, rangeEdit);
    }
    leaveScreen();
    return t.common.saved;
  }

  return (
    <Page title={t.range.title} onSave={() => runAction(submitRange)}>
      <RangeFields value={draft} onChange={updateDraft} isSubmitted={isSubmitted} />
      <RangeHistory onRemoved={leaveScreen} />
    </Page>
  );
}
