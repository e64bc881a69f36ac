import { useState } from 'react';

import type { NoteEdit } from '../../diary/notes/note';
import { trimToNull } from '../../diary/text';
import { coversDay } from '../../diary/time/period';
import { deleteNote, saveNote } from '../../store/notes';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Suggestions } from '../../ui/inputs/chips';
import { TextField } from '../../ui/inputs/TextField';
import { Column } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { NotePeriodFields } from './NotePeriodFields';

export function NoteEditorScreen({ route: { params } }: RouteProps<'NoteEditor'>) {
  const { t, f } = useLocalization();
  const messages = t.notes;
  const today = useToday();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const savedNote = 'note' in params ? params.note : undefined;
  const { draft, updateDraft, hasUnsavedChanges } = useDraft<NoteEdit>(
    'note' in params ? params.note : { ...params.period, id: null, text: '' },
  );
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);
  const isBlank = trimToNull(draft.text) === null;
  const canEndToday = savedNote && coversDay(draft, today) && draft.endDate !== today;
  const setText = (text: string) => updateDraft({ text });

  const submitNote = (noteEdit: NoteEdit) =>
    runAction(async (store) => {
      setIsSubmitted(true);
      await saveNote(store, noteEdit);
      leaveScreen();
      return messages.saved;
    });

  const confirmDeletion = () =>
    runAction(async (store) => {
      if (!savedNote) return null;
      const message = `${savedNote.text}\n${f.formatNotePeriod(savedNote)}`;
      if (!(await askConfirmation({ title: messages.deleteTitle, message }, t.common.delete)))
        return null;
      await deleteNote(store, savedNote.id);
      leaveScreen();
      return messages.deleted;
    });

  return (
    <Page title={messages.editorTitle} onSave={() => submitNote(draft)}>
      <Column>
        <TextField
          kind="note"
          label={messages.text}
          value={draft.text}
          error={isSubmitted && isBlank ? t.validationErrors.noteMissing : null}
          onChange={setText}
        />
        {!savedNote && (
          <Suggestions
            phrases={[...t.doseEditor.suggestions, ...messages.suggestions]}
            text={draft.text}
            onChange={setText}
          />
        )}
      </Column>
      <NotePeriodFields period={draft} onChange={updateDraft} />
      {canEndToday && (
        <Button
          label={messages.endToday}
          onPress={() => submitNote({ ...draft, endDate: today })}
        />
      )}
      <Hint>{messages.hint}</Hint>
      {savedNote && <Button kind="danger" label={t.common.delete} onPress={confirmDeletion} />}
    </Page>
  );
}
