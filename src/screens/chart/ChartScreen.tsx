import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import type { Trends } from '../../diary/trends/trends';
import { formatTimeInRange } from '../../i18n/trendFormats';
import { readTrends } from '../../store/trends';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/chips';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { FactRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';
import { useRoutes } from '../routes';
import { useQuery } from '../state/useQuery';
import { InteractiveChart } from './InteractiveChart';

function Statistics({ trends }: { trends: Trends }) {
  const localization = useLocalization();
  const messages = localization.t.statistics;
  return (
    <Section title={messages.timeInRange}>
      <ListBox>
        {formatTimeInRange(trends, localization).map((item) => (
          <FactRow key={item.label} {...item} />
        ))}
        <FactRow
          label={messages.dosesConfirmed}
          value={messages.countOfTotal(trends.takenCount, trends.dueCount)}
        />
      </ListBox>
      <Hint>{messages.method}</Hint>
    </Section>
  );
}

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
      <Choice
        bare
        label={t.common.period}
        options={options}
        value={monthCount}
        onChange={setMonthCount}
      />
      {hasEntries ? <InteractiveChart trends={trends} /> : <Notice message={t.chart.emptyRange} />}
      {hasEntries && <Statistics trends={trends} />}
      <Button glyph={FileText} label={t.reportBuilder.title} onPress={() => navigate('Report')} />
    </Screen>
  );
}
