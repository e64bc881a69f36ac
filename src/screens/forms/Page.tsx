import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Screen, type ScreenProps } from '../../ui/Screen';
import { useRoutes } from '../routes';

/** A screen that was opened from another. With `onSave`, Save is its main action. */
export function Page({ onSave, ...screen }: ScreenProps & { onSave?: () => unknown }) {
  const navigation = useRoutes();
  const { t } = useLocalization();
  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={onSave && <Button kind="main" label={t.common.save} onPress={onSave} />}
      {...screen}
    />
  );
}
