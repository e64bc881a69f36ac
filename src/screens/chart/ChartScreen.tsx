import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, useMemo, useState } from 'react';

import { type Day, isWithin } from '../../diary/time/day';
import type { Trends } from '../../diary/trends/trends';
import { readNearestDay, readTrends } from '../../store/trends';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { Column, ListBox } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DayNotes } from '../notes/DayNotes';
import { useRoutes } from '../routes';
import { useQuery } from '../state/useQuery';
import { ChartLegend } from './ChartLegend';
import { DayCard } from './DayCard';
import { InteractiveChart } from './InteractiveChart';
import { TimeInRangeBar } from './TimeInRangeBar';

const ChartWithDay = memo(function ChartWithDay({ trends }: { trends: Trends }) {
  const { span, readings } = trends;
  const [selectedDay, setSelectedDay] = useState<Day | null>(null);
  const day =
    selectedDay && isWithin(selectedDay, span) ? selectedDay : (readings.at(-1)?.date ?? span.to);
  const request = useMemo(() => ({ day, span }), [day, span]);
  const { data: details, failure } = useQuery(readNearestDay, request);
  return (
    <>
      <ListBox>
        <TimeInRangeBar timeInRange={trends.timeInRange} />
        <InteractiveChart
          trends={trends}
          // The previous range's day stays in `details` while the next one is read.
          details={details && isWithin(details.day, span) ? details : undefined}
          onSelectDay={setSelectedDay}
        />
      </ListBox>
      {details ? <DayCard {...details} onSelectDay={setSelectedDay} /> : failure}
      {details && <DayNotes day={details.day} notes={details.notes} />}
    </>
  );
});

const Statistics = memo(function Statistics({ trends }: { trends: Trends }) {
  const { t } = useLocalization();
  const messages = t.statistics;
  return (
    <Column>
      <ListBox>
        <FactRow
          label={messages.readingsInRange}
          value={messages.countOfTotal(trends.inRangeCount, trends.readings.length)}
        />
        <FactRow
          label={messages.dosesConfirmed}
          value={messages.countOfTotal(trends.takenCount, trends.dueCount)}
        />
      </ListBox>
      <Text variant="small" colour="soft">
        {messages.method}
      </Text>
    </Column>
  );
});

export function ChartScreen() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const [monthCount, setMonthCount] = useState<number | null>(3);
  const { data: trends, failure } = useQuery(readTrends, monthCount);
  if (!trends) {
    return (
      <Screen inTabs title={t.tabs.Chart}>
        {trends === null ? <EmptyState glyph={ChartLine} title={t.chart.empty} /> : failure}
      </Screen>
    );
  }

  const options = [
    ...[1, 3, 6].map((value) => ({
      value,
      label: t.chart.months(value),
      short: t.chart.shortMonths(value),
    })),
    { value: 12, label: t.chart.year, short: t.chart.shortYear },
    { value: null, label: t.chart.allTime, short: t.chart.shortAllTime },
  ];
  const hasEntries = trends.readings.length > 0 || trends.bars.length > 0;
  return (
    <Screen inTabs title={t.tabs.Chart}>
      <Column gap="m">
        <Choice
          bare
          label={t.common.period}
          options={options}
          value={monthCount}
          onChange={setMonthCount}
        />
        {hasEntries ? <ChartWithDay trends={trends} /> : <Notice message={t.chart.emptyRange} />}
      </Column>
      {hasEntries && <ChartLegend trends={trends} />}
      {hasEntries && <Statistics trends={trends} />}
      <Button glyph={FileText} label={t.reportBuilder.title} onPress={() => navigate('Report')} />
    </Screen>
  );
}
