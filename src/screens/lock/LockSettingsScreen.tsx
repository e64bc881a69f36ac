import type { DeviceState } from '../../diary/deviceState';
import { enableLock, saveLock } from '../../store/lock';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Column, ListBox } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';

export function LockSettingsScreen() {
  const messages = useLocalization().t.lock;
  const { showAlert } = useDialogs();
  const runAction = useAction();
  const lock = useAppState(({ deviceState }) => deviceState.lock);

  const switchOn = () =>
    runAction(async (store) => {
      if ((await enableLock(store)) !== 'unavailable') return;
      await showAlert({ title: messages.noPhoneLock, message: messages.noPhoneLockHint });
    });
  const changeLock = (nextLock: DeviceState['lock']) =>
    runAction(async (store) => void (await saveLock(store, nextLock)));

  return (
    <Page title={messages.title}>
      <Column>
        <ListBox>
          <SwitchRow
            label={messages.enable}
            value={lock !== null}
            onChange={(isOn) => (isOn ? switchOn() : changeLock(null))}
          />
        </ListBox>
        <Hint>{messages.hint}</Hint>
      </Column>
      {lock && (
        <Column>
          <ListBox>
            <SwitchRow
              label={messages.showsAlertCard}
              value={lock.showsAlertCard}
              onChange={(showsAlertCard) => changeLock({ showsAlertCard })}
            />
          </ListBox>
          <Hint>{messages.showsAlertCardHint}</Hint>
        </Column>
      )}
    </Page>
  );
}
