import Globe from 'lucide-react-native/icons/globe';

import { acknowledgeZoneChanges } from '../../../store/intake/intakes';
import type { AppState } from '../../../store/state';
import { Button, ButtonRow } from '../../../ui/Button';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useRoutes } from '../../routes';
import { useAppState } from '../../state/store';
import { useAction } from '../../state/useAction';
import { selectZoneChange } from '../selectors';

function selectMessage(state: AppState): string | null {
  const { t, f } = state.localization;
  const summary = selectZoneChange(state);
  if (!summary) return null;
  const { shiftMinutes, reminder, passedOverDay, repeatedDay } = summary;
  const hours = Math.abs(shiftMinutes) / 60;
  const formatShift = shiftMinutes > 0 ? t.intake.clockForward : t.intake.clockBack;
  return [
    formatShift(t.intake.hours(f.formatNumber(hours), hours)),
    reminder &&
      t.intake.formerReminder(f.formatTime(reminder.formerTime), f.formatTime(reminder.localTime)),
    passedOverDay && t.intake.passedOver(f.formatDay(passedOverDay, 'long')),
    repeatedDay && t.intake.comesTwice(f.formatDay(repeatedDay, 'long')),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ZoneChangeNotice() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const runAction = useAction();
  const message = useAppState(selectMessage);
  if (!message) return null;
  return (
    <Notice glyph={Globe} message={message}>
      <ButtonRow>
        <Button grows label={t.setup.reminderTime} onPress={() => navigate('Reminders')} />
        <Button
          grows
          label={t.common.ok}
          onPress={() => runAction(async (store) => void (await acknowledgeZoneChanges(store)))}
        />
      </ButtonRow>
    </Notice>
  );
}
