import Package from 'lucide-react-native/icons/package';

import type { Stock } from '../../diary/supply/stock';
import { readSupplyAlerts } from '../../store/supply/summary';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useRoutes } from '../routes';
import { useAppState, useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { PillBoxNotice } from '../supply/PillBoxMismatches';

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

/** A pill box that no longer matches the plan, and tablets that are running low. */
export function SupplyAlerts() {
  const { t, f } = useLocalization();
  const { data, failure } = useQuery(readSupplyAlerts, undefined);
  const showsReadFailure = useAppState((state) => state.stale);
  if (!data) return showsReadFailure ? null : failure;
  const { mismatches, lowStocks, unknownStock } = data;
  return (
    <>
      <PillBoxNotice mismatches={mismatches} />
      {(lowStocks.length > 0 || unknownStock) && (
        <ListBox>
          {lowStocks.map((stock) => (
            <StockRow
              key={stock.count.id}
              label={t.common.labelled(t.supply.low, f.describeStrength(stock.count.strength))}
              stock={stock}
            />
          ))}
          {unknownStock && <StockRow label={t.supply.stock} stock={unknownStock} />}
        </ListBox>
      )}
    </>
  );
}
