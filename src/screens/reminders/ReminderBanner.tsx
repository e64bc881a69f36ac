import BellOff from 'lucide-react-native/icons/bell-off';

import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';

export function ReminderBanner() {
  const { t } = useLocalization();
  const runAction = useAction();
  const problem = useAppState((state) => state.reminderProblem);
  if (!problem) return null;
  return (
    <Notice attention glyph={BellOff} message={t.reminders.problems[problem]}>
      {problem === 'failed' && (
        <Button
          label={t.common.tryAgain}
          onPress={() => runAction(({ refreshState }) => refreshState())}
        />
      )}
      <Button
        label={t.reminders.openSettings}
        onPress={() => runAction(({ device }) => device.reminders.openSettings(problem))}
      />
    </Notice>
  );
}
