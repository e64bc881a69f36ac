import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { MAX_DAY } from '../../diary/time/day';
import type { SinceInr } from '../../diary/trends/sinceInr';
import {
  formatSinceInr,
  formatSinceInrText,
  type SummaryRow,
} from '../../i18n/formats/sinceInrFormats';
import { readSinceInr } from '../../store/inr/sinceInr';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { StateMark } from '../../ui/indicators/StateMark';
import { Box, ListBox, Row, Section, Spoken } from '../../ui/layout';
import { DetailRow, FactRow, ROW_PADDING } from '../../ui/rows';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { ReadingSummary } from './ReadingCard';

const renderEvent = ({ label, value }: SummaryRow, index: number) => (
  <DetailRow key={index} label={value} detail={label} />
);

function WeekDayRow({ label, value, dose }: SummaryRow & { dose: Dose | undefined }) {
  const { t } = useLocalization();
  const state = dose ? getDoseState(dose, MAX_DAY) : 'none';
  return (
    <Spoken label={t.common.labelled(label, value)} style={ROW_PADDING}>
      <Row wraps spread style={{ rowGap: 0 }}>
        <Row>
          <StateMark state={dose?.takenAmount ? 'differentAmount' : state} />
          <Hint>{label}</Hint>
        </Row>
        <Text variant="strong" colour={state === 'taken' ? 'text' : 'soft'}>
          {value}
        </Text>
      </Row>
    </Spoken>
  );
}

function Summary({ summary }: { summary: SinceInr }) {
  const { colours, localization } = useEnvironment();
  const { t } = localization;
  const profile = useProfile();
  const runAction = useAction();
  const { drugRow, dayRows, totalRow, events } = formatSinceInr(summary, profile, localization);
  const shareText = () =>
    runAction(({ device }) => device.shareText(formatSinceInrText(summary, profile, localization)));
  return (
    <>
      <ListBox>
        {[...summary.readings].reverse().map((reading) => (
          <View key={reading.id} accessible style={[ROW_PADDING, { paddingVertical: SPACE.m }]}>
            {/* Its comment is listed with the notes. */}
            <ReadingSummary reading={{ ...reading, comment: null }} />
          </View>
        ))}
        <FactRow {...drugRow} />
      </ListBox>
      <Section title={t.sinceInr.lastWeek}>
        <ListBox>
          {dayRows.map((row) => (
            <WeekDayRow key={row.label} {...row} />
          ))}
          <View style={{ backgroundColor: colours.accentTint }}>
            <FactRow {...totalRow} />
          </View>
        </ListBox>
      </Section>
      {events.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.length > 0 ? (
            <CappedList items={rows} row={renderEvent} />
          ) : (
            <Box>
              <Hint>{t.sinceInr.nothing}</Hint>
            </Box>
          )}
        </Section>
      ))}
      <Button glyph={Share} label={t.sinceInr.share} onPress={shareText} />
    </>
  );
}

export function SinceInrScreen({ route }: RouteProps<'SinceInr'>) {
  const { t, f } = useLocalization();
  const { data: summary, failure } = useQuery(readSinceInr, route.params.visitDate);
  return (
    <Page title={t.sinceInr.title} subtitle={summary && f.formatSpan(summary.span)}>
      {summary ? <Summary summary={summary} /> : failure}
    </Page>
  );
}
