import { showQuantity } from '../../diary/amounts/shownAmount';
import type { PillBoxDay } from '../../diary/model';
import type { PillBoxMismatch } from '../../diary/supply/pillBox';
import { groupConsecutiveDays } from '../../diary/time/day';
import type { Localization } from '../../i18n/localization';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useRoutes } from '../routes';
import { useProfile } from '../state/store';
import { PillBoxDayCard } from './PillBoxDayCard';

type Props = { mismatches: PillBoxMismatch[] };

function describeMismatches(mismatches: PillBoxMismatch[], { t, f }: Localization): string {
  const spans = groupConsecutiveDays(mismatches.map(({ planned }) => planned.date));
  const spanTexts = spans.map((span) => f.formatSpanInStyle(span, 'short'));
  return t.pillBox.mismatch(spanTexts.join('; '));
}

/** Names the days and leads to the pill box. */
export function PillBoxNotice({ mismatches }: Props) {
  const localization = useLocalization();
  const { navigate } = useRoutes();
  if (mismatches.length === 0) return null;
  return (
    <Notice attention message={describeMismatches(mismatches, localization)}>
      <Button label={localization.t.pillBox.open} onPress={() => navigate('PillBox')} />
    </Notice>
  );
}

/** Each day as it is planned now, with what its compartment holds. */
export function PillBoxMismatchList({ mismatches }: Props) {
  const localization = useLocalization();
  const { t, f } = localization;
  const profile = useProfile();

  function describeContents(filled: PillBoxDay): string {
    if (filled.amount === 0) return t.pillBox.nothing;
    const tablets = filled.parts
      ? f.formatTablets(filled.parts)
      : f.formatAmount(showQuantity(filled, profile));
    return filled.drug === profile.drug ? tablets : `${filled.drug}, ${tablets}`;
  }

  return (
    <Column>
      <Notice attention message={describeMismatches(mismatches, localization)} />
      {mismatches.map(({ filled, planned }) => (
        <PillBoxDayCard
          key={planned.date}
          date={planned.date}
          contents={planned}
          remark={t.common.labelled(t.pillBox.inBox, describeContents(filled))}
        />
      ))}
    </Column>
  );
}
