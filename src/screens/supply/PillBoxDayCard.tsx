import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import { showUpcomingQuantity } from '../../diary/amounts/shownAmount';
import type { CombinationPart, PillBoxDay, TabletPart } from '../../diary/model';
import type { Day } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { Tablets } from '../../ui/indicators/Tablets';
import { Box, Row, Spoken } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useProfile } from '../state/store';
import { CombinationView } from './LabelledTablets';

const hasKnownStrength = (part: TabletPart): part is CombinationPart => part.strength !== null;

function DayTablets({ parts }: { parts: TabletPart[] }) {
  const [firstPart] = parts;
  if (!firstPart) return null;
  if (parts.every(hasKnownStrength)) return <CombinationView parts={parts} />;
  return <Tablets count={firstPart.count / AMOUNT_SCALE} />;
}

/** `contents` is null for a day that is already answered. */
type Props = { date: Day; contents: PillBoxDay | null; remark: string | null };

export function PillBoxDayCard({ date, contents, remark }: Props) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const shown = contents?.amount ? showUpcomingQuantity(contents, profile) : null;
  const parts = contents?.parts ?? [];
  const spokenTexts = [
    f.formatDay(date, 'long'),
    shown ? f.formatSpokenAmount(shown) : t.pillBox.leaveEmpty,
    shown?.unit === 'mg' && f.formatSpokenTablets(parts),
    remark,
  ];
  return (
    <Spoken label={spokenTexts.filter(Boolean).join(', ')}>
      <Box>
        <Row wraps spread style={{ rowGap: 0 }}>
          <Text variant="heading">{f.formatDay(date, 'long')}</Text>
          <Text variant="title">{shown ? f.formatAmount(shown) : t.pillBox.leaveEmpty}</Text>
        </Row>
        <DayTablets parts={parts} />
        {remark && <Text colour="attention">{remark}</Text>}
      </Box>
    </Spoken>
  );
}
