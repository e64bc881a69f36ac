import Plus from 'lucide-react-native/icons/plus';

import type { Day } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { LinkRow } from '../../ui/rows';
import { useRoutes } from '../routes';

export function AddNoteRow({ day }: { day: Day }) {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <LinkRow
      glyph={Plus}
      label={t.notes.add}
      onPress={() => navigate('NoteEditor', { period: { startDate: day, endDate: day } })}
    />
  );
}
