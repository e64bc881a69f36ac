import Clock from 'lucide-react-native/icons/clock';

import { Notice } from '../../../ui/Notice';
import { useAlreadyDueText } from '../../intake/useAlreadyDueText';
import { useAppState } from '../../state/store';
import { selectTodaysDose } from '../selectors';

export function AlreadyDueNotice() {
  const message = useAlreadyDueText(useAppState(selectTodaysDose));
  return message ? <Notice attention glyph={Clock} message={message} /> : null;
}
