import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { hasDeferredAction } from '../../store/reminders/deferredResponses';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AlertCard } from '../documents/AlertCard';
import { useAppState } from '../state/store';
import { useUnlock } from './useUnlock';

export function LockedScreen() {
  const { t } = useLocalization();
  const unlock = useUnlock();
  const offersCard = useAppState(
    ({ deviceState, profile }) => profile !== null && deviceState.lock?.showsAlertCard,
  );
  const isActionWaiting = useAppState(hasDeferredAction);
  const [isCardOpen, setIsCardOpen] = useState(false);

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // Otherwise the back button would act on the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isCardOpen) setIsCardOpen(false);
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isCardOpen]);

  if (isCardOpen && offersCard) {
    return (
      <Screen title={t.alertCard.title} onBack={() => setIsCardOpen(false)}>
        <AlertCard />
      </Screen>
    );
  }
  const footer = (
    <>
      <Button kind="main" label={t.lock.unlock} onPress={unlock} />
      {offersCard && (
        <Button glyph={IdCard} label={t.alertCard.title} onPress={() => setIsCardOpen(true)} />
      )}
    </>
  );
  return (
    <Screen title={t.common.appName} footer={footer}>
      <EmptyState glyph={Lock} title={t.lock.locked} />
      {isActionWaiting && <Notice attention message={t.lock.actionWaits} />}
    </Screen>
  );
}
