import Globe from 'lucide-react-native/icons/globe';

import { addDays } from '../../diary/time/day';
import { summarizeZoneChange } from '../../diary/time/zoneChange';
import { acknowledgeZoneChanges } from '../../store/intake/intakes';
import type { AppState } from '../../store/state';
import { Button, ButtonRow } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useRoutes } from '../routes';
import { selectClockContext, useAppState } from '../state/store';
import { useAction } from '../state/useAction';

function selectMessage(state: AppState): string | null {
  const { t, f } = state.localization;
  const isYesterdayMissed = state.overview.missed[0]?.date === addDays(state.now.day, -1);
  const summary = summarizeZoneChange(selectClockContext(state), isYesterdayMissed);
  if (!summary) return null;
  const { shiftMinutes, reminder, passedOverDay, repeatedDay } = summary;
  const hours = Math.abs(shiftMinutes) / 60;
  const formatShift = shiftMinutes > 0 ? t.intake.clockForward : t.intake.clockBack;
  return [
    formatShift(t.intake.hours(f.number(hours), hours)),
    reminder && t.intake.formerReminder(f.time(reminder.formerTime), f.time(reminder.localTime)),
    passedOverDay && t.intake.passedOver(f.day(passedOverDay, 'long')),
    repeatedDay && t.intake.comesTwice(f.day(repeatedDay, 'long')),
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
