import { useState } from 'react';

/** Holds a form's values, and reports whether they differ from `opening`. */
export function useDraft<Draft extends object>(opening: Draft) {
  const [initial] = useState(opening);
  const [draft, setDraft] = useState(opening);
  const edit = (fields: Partial<Draft>) => setDraft((current) => ({ ...current, ...fields }));
  return { draft, edit, unsaved: JSON.stringify(draft) !== JSON.stringify(initial) };
}
