import { dismissPlanPrompt } from '../../../store/maintenance';
import { Button, ButtonRow } from '../../../ui/Button';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useUndoTransfer } from '../../backup/useUndoTransfer';
import { useRoutes } from '../../routes';
import { useAppState } from '../../state/store';
import { useAction } from '../../state/useAction';

/** Stays until the patient confirms the restored plan, or replaces or stops it. */
export function RestoredPlanPrompt() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const runAction = useAction();
  const undo = useUndoTransfer();
  const isVisible = useAppState(({ deviceState }) => deviceState.askIfPlanCurrent);
  if (!isVisible) return null;
  return (
    <Notice attention message={t.restore.planPrompt}>
      <ButtonRow>
        <Button
          grows
          label={t.restore.planIsCurrent}
          onPress={() => runAction(async (store) => void (await dismissPlanPrompt(store)))}
        />
        <Button grows label={t.restore.reviewPlan} onPress={() => navigate('Plan')} />
      </ButtonRow>
      {undo && <Button kind="plain" {...undo} />}
    </Notice>
  );
}
