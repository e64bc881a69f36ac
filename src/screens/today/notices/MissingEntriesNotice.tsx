import { dismissMissingEntries } from '../../../store/maintenance';
import { Button } from '../../../ui/Button';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useAppState } from '../../state/store';
import { useAction } from '../../state/useAction';

/** After a restore that may have turned a taken dose back into a planned one. */
export function MissingEntriesNotice() {
  const { t, f } = useLocalization();
  const runAction = useAction();
  const since = useAppState(({ deviceState }) => deviceState.missingEntriesSince);
  if (!since) return null;

  const dismissNotice = () => runAction(async (store) => void (await dismissMissingEntries(store)));
  return (
    <Notice attention message={t.restoreCheck.missingEntries(f.formatInstant(since, 'date'))}>
      <Button label={t.restoreCheck.understood} onPress={dismissNotice} />
    </Notice>
  );
}
