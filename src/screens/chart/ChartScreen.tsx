import ChartLine from 'lucide-react-native/icons/chart-line';

import { EmptyState } from '../../ui/EmptyState';
import { useWording } from '../../ui/environment';
import { Screen } from '../../ui/Screen';

export function ChartScreen() {
  const { t } = useWording();
  return (
    <Screen inTabs title={t.tabs.Chart}>
      <EmptyState glyph={ChartLine} title={t.chart.empty} />
    </Screen>
  );
}
