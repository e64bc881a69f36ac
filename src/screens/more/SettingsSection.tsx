import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';

import { LANGUAGE_NAMES } from '../../i18n/localization';
import { eraseAllData } from '../../store/maintenance';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useRoutes } from '../routes';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';

export function SettingsSection() {
  const { t, language } = useLocalization();
  const { navigate } = useRoutes();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const hasLock = useAppState(({ deviceState }) => deviceState.lock !== null);

  const confirmErase = () =>
    runAction(async (store) => {
      if (
        !(await askConfirmation(
          { title: t.erase.question, message: t.erase.message },
          t.erase.confirm,
        ))
      )
        return null;
      await eraseAllData(store);
      return t.erase.complete;
    });

  return (
    <Section title={t.more.settings}>
      <ListBox hasIcons>
        <LinkRow
          glyph={Globe}
          label={t.language.title}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => navigate('Language')}
        />
        <LinkRow
          glyph={Lock}
          label={t.lock.title}
          detail={hasLock ? t.lock.on : t.lock.off}
          onPress={() => navigate('LockSettings')}
        />
        <LinkRow glyph={Trash} tone="danger" label={t.erase.title} onPress={confirmErase} />
      </ListBox>
    </Section>
  );
}
