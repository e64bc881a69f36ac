import { useState } from 'react';

/** An editor's fields, and whether they differ from how it opened. */
export function useDraft<Draft extends object>(opening: Draft) {
  const [initial] = useState(opening);
  const [draft, setDraft] = useState(opening);
  const edit = (fields: Partial<Draft>) => setDraft((current) => ({ ...current, ...fields }));
  return { draft, edit, unsaved: JSON.stringify(draft) !== JSON.stringify(initial) };
}
