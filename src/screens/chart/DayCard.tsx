import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { getReadingPosition } from '../../diary/inr/targetRange';
import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import type { Day } from '../../diary/time/day';
import type { DayDetails } from '../../store/trends';
import { IconButton } from '../../ui/Button';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { RangeBadge } from '../../ui/indicators/RangeBadge';
import { Box, Column, Row, Spoken } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { FormerTargetLine } from '../inr/FormerTargetLine';
import { useProfile, useToday } from '../state/store';

function DoseDetails({ day, dose }: { day: Day; dose: Dose | undefined }) {
  const { f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const hasState = dose && !['skip', 'none'].includes(getDoseState(dose, today));
  const detail = dose && f.formatStateDetail(dose, profile, today);
  return (
    <Spoken label={f.formatSpokenDay(day, dose, profile, today)}>
      <Row wraps spread>
        <Text variant="strong">{f.formatDoseAmount(dose, profile, today)}</Text>
        {hasState && <Hint>{f.formatDoseState(dose, today)}</Hint>}
      </Row>
      {detail ? <Hint>{detail}</Hint> : null}
    </Spoken>
  );
}

type Props = DayDetails & { onSelectDay: (day: Day) => void };

export function DayCard({ day, dose, readings, previousDay, nextDay, onSelectDay }: Props) {
  const { device, localization } = useEnvironment();
  const { t, f } = localization;
  const profile = useProfile();

  function selectDay(target: Day | null) {
    if (!target) return;
    onSelectDay(target);
    device.announce(f.formatDay(target, 'long'));
  }

  return (
    <Box gap="m">
      <Row gap="xs">
        <IconButton
          kind="tinted"
          glyph={ChevronLeft}
          label={t.chart.previousDay}
          disabled={!previousDay}
          onPress={() => selectDay(previousDay)}
        />
        <Text variant="strong" role="heading" centred fills>
          {f.formatDay(day, 'full')}
        </Text>
        <IconButton
          kind="tinted"
          glyph={ChevronRight}
          label={t.chart.nextDay}
          disabled={!nextDay}
          onPress={() => selectDay(nextDay)}
        />
      </Row>
      {readings.map((reading) => (
        <Column key={reading.id} gap="xs">
          <Row wraps spread>
            <Text variant="heading">{`${t.inr.name} ${f.formatInrWithSource(reading)}`}</Text>
            <RangeBadge position={getReadingPosition(reading, profile)} />
          </Row>
          <FormerTargetLine day={day} />
          {reading.comment ? <Text>{reading.comment}</Text> : null}
        </Column>
      ))}
      <DoseDetails day={day} dose={dose} />
    </Box>
  );
}
