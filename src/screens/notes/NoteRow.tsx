import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { Note } from '../../diary/model';
import { useLocalization } from '../../ui/environment';
import { LinkRow } from '../../ui/rows';
import { useRoutes } from '../routes';

export function NoteRow({ note }: { note: Note }) {
  const { f } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <LinkRow
      glyph={StickyNote}
      label={note.text}
      detail={f.formatNotePeriod(note)}
      onPress={() => navigate('NoteEditor', { note })}
    />
  );
}
