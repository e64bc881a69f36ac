import { useState } from 'react';

import type { Settings } from '../../diary/model';
import { changeSettings } from '../../store/profile';
import { useLocalization } from '../../ui/environment';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useAction } from '../state/useAction';

/** A form that saves settings and closes. `read` may throw a `ValidationError`. */
export function useSettingsForm<Draft extends object>(
  opening: Draft,
  read: (draft: Draft) => Partial<Settings>,
) {
  const { t } = useLocalization();
  const run = useAction();
  const [checked, setChecked] = useState(false);
  const { draft, edit, unsaved } = useDraft(opening);
  const leave = useLeaveGuard(unsaved);
  const save = () =>
    run(async (store) => {
      setChecked(true);
      await changeSettings(store, read(draft));
      leave();
      return t.common.saved;
    });
  return { draft, edit, checked, save };
}
