import {
  findReplacementRange,
  listRangePeriods,
  type TargetRangePeriod,
} from '../../diary/inr/targetRange';
import { formatRangePeriod } from '../../i18n/formats/rangeFormats';
import { deleteTargetRange } from '../../store/inr/targetRange';
import { CappedList } from '../../ui/CappedList';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { useProfile } from '../state/store';
import { useAction } from '../state/useAction';

/** Lists the ranges, latest first. Renders nothing while there has been only one. */
export function RangeHistory({ onRemoved }: { onRemoved: () => void }) {
  const localization = useLocalization();
  const { t, f } = localization;
  const messages = t.rangeHistory;
  const profile = useProfile();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  if (profile.formerRanges.length === 0) return null;

  const confirmRemoval = (period: TargetRangePeriod) =>
    runAction(async (store) => {
      const title = formatRangePeriod(period, localization);
      const message = messages.removeMessage(f.formatRange(findReplacementRange(profile, period)));
      if (!(await askConfirmation({ title, message }, messages.remove))) return null;
      await deleteTargetRange(store, period);
      onRemoved();
      return messages.removed;
    });

  return (
    <Section title={messages.title}>
      <CappedList
        items={listRangePeriods(profile).reverse()}
        row={(period) => (
          <LinkRow
            key={period.from}
            label={formatRangePeriod(period, localization)}
            onPress={() => confirmRemoval(period)}
          />
        )}
      />
      <Hint>{messages.removeHint}</Hint>
    </Section>
  );
}
