import { useState } from 'react';

/** Holds a form's values, and reports whether they differ from `initialValues`. */
export function useDraft<Draft extends object>(initialValues: Draft) {
  const [initial] = useState(initialValues);
  const [draft, setDraft] = useState(initialValues);
  const updateDraft = (fields: Partial<Draft>) =>
    setDraft((current) => ({ ...current, ...fields }));
  return {
    draft,
    updateDraft,
    hasUnsavedChanges: JSON.stringify(draft) !== JSON.stringify(initial),
  };
}
