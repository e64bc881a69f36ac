import Clock from 'lucide-react-native/icons/clock';

import { Notice } from '../../ui/Notice';
import { useAlreadyDueText } from '../intake/useAlreadyDueText';
import { useAppState } from '../state/store';

export function AlreadyDueNotice() {
  const dose = useAppState(({ overview, now }) =>
    overview.doses.find(({ date }) => date === now.day),
  );
  const message = useAlreadyDueText(dose);
  return message ? <Notice attention glyph={Clock} message={message} /> : null;
}
