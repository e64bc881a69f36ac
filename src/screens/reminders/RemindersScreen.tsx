import { FOLLOW_UP_MINUTES, type Settings } from '../../diary/model';
import { CHECK_DAY_TIME } from '../../diary/reminders/reminderPlan';
import { changeSettings } from '../../store/profile';
import { requestReminderPermission, sendTestReminder } from '../../store/reminders/actions';
import { selectNextReminder } from '../../store/reminders/sync';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { TimeRow } from '../../ui/inputs/pickerFields';
import { ListBox, Section } from '../../ui/layout';
import { FactRow, SwitchRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useAppState, useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { ReminderBanner } from './ReminderBanner';

export function RemindersScreen() {
  const { t, f } = useLocalization();
  const messages = t.reminders;
  const profile = useProfile();
  const next = useAppState(selectNextReminder);
  const { showAlert } = useDialogs();
  const runAction = useAction();

  const bindSetting = <Key extends keyof Settings>(key: Key) => ({
    value: profile[key],
    onChange: (value: Settings[Key]) =>
      runAction(async (store) => {
        await changeSettings(store, { [key]: value });
        if (key === 'reminderEnabled' && value) void requestReminderPermission(store);
      }),
  });

  const sendTest = () =>
    runAction(async (store) => {
      const problem = (await sendTestReminder(store))
        ? store.state.getState().reminderProblem
        : 'failed';
      if (!problem) return messages.testSent;
      return showAlert({ title: messages.title, message: messages.problems[problem] });
    });

  return (
    <Page title={messages.title}>
      <ReminderBanner />
      <ListBox>
        <FactRow
          label={messages.next}
          value={
            next
              ? `${f.formatDay(next.day, 'short')}, ${f.formatTime(next.time)}`
              : messages.noneDue
          }
        />
      </ListBox>
      <Section title={t.notifications.names.doses}>
        <ListBox>
          <SwitchRow label={t.setup.reminder} {...bindSetting('reminderEnabled')} />
          {profile.reminderEnabled && (
            <TimeRow label={t.setup.reminderTime} {...bindSetting('reminderTime')} />
          )}
          {profile.reminderEnabled && (
            <SwitchRow
              label={messages.showAmount}
              detail={messages.showAmountHint}
              {...bindSetting('reminderShowsAmount')}
            />
          )}
        </ListBox>
      </Section>
      {profile.reminderEnabled && (
        <Choice
          label={messages.followUp}
          options={[null, ...FOLLOW_UP_MINUTES].map((value) => ({
            value,
            label: value ? messages.minutes(value) : messages.off,
          }))}
          {...bindSetting('followUpMinutes')}
        />
      )}
      <Section title={t.notifications.names.checks}>
        <ListBox>
          <SwitchRow
            label={messages.check}
            detail={`${messages.checkHint(f.formatTime(CHECK_DAY_TIME))} ${t.appointment.earlyReminder}`}
            {...bindSetting('checkReminderEnabled')}
          />
          {profile.checkReminderEnabled && (
            <TimeRow label={messages.checkTime} {...bindSetting('checkReminderTime')} />
          )}
        </ListBox>
      </Section>
      <Button label={messages.sendTest} onPress={sendTest} />
    </Page>
  );
}
