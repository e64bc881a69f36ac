import { useState } from 'react';

import type { Settings } from '../../diary/model';
import { changeSettings } from '../../store/profile';
import { useLocalization } from '../../ui/environment';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useAction } from '../state/useAction';

/** A form that saves settings and closes. `parseDraft` may throw a `ValidationError`. */
export function useSettingsForm<Draft extends object>(
  initialValues: Draft,
  parseDraft: (draft: Draft) => Partial<Settings>,
) {
  const { t } = useLocalization();
  const runAction = useAction();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, updateDraft, hasUnsavedChanges } = useDraft(initialValues);
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);
  const submitForm = () =>
    runAction(async (store) => {
      setIsSubmitted(true);
      await changeSettings(store, parseDraft(draft));
      leaveScreen();
      return t.common.saved;
    });
  return { draft, updateDraft, isSubmitted, submitForm };
}
