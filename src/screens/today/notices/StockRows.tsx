import Package from 'lucide-react-native/icons/package';

import type { Stock } from '../../../diary/supply/stock';
import type { SupplyAlerts } from '../../../store/supply/summary';
import { useLocalization } from '../../../ui/environment';
import { ListBox } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { useRoutes } from '../../routes';
import { useToday } from '../../state/store';

function StockRow({ label, stock: { count, forecast } }: { label: string; stock: Stock }) {
  const { f } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <LinkRow
      glyph={Package}
      label={label}
      detail={f.describeForecast(forecast, useToday())}
      onPress={() => navigate('Stock', { strength: count.strength })}
    />
  );
}

export function LowStockRows({ lowStocks }: SupplyAlerts) {
  const { t, f } = useLocalization();
  return (
    <ListBox hasIcons>
      {lowStocks.map((stock) => (
        <StockRow
          key={stock.count.id}
          label={t.common.labelled(t.supply.low, f.describeStrength(stock.count.strength))}
          stock={stock}
        />
      ))}
    </ListBox>
  );
}

export function UnknownStockRow({ unknownStock }: SupplyAlerts) {
  const { t } = useLocalization();
  return (
    <ListBox>{unknownStock && <StockRow label={t.supply.stock} stock={unknownStock} />}</ListBox>
  );
}
