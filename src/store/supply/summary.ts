import { isLowStock, isUnknownStock } from '../../diary/supply/stock';
import type { AppStore } from '../state';
import { queryCombinationList } from './combinations';
import { queryPillBoxStatus } from './pillBox';
import { queryStocks } from './stock';

export const readSupplySummary = (store: AppStore) =>
  store.read(async (context) => ({
    combinations: await queryCombinationList(context),
    stocks: await queryStocks(context),
    pillBox: await queryPillBoxStatus(context),
  }));

export type SupplySummary = Awaited<ReturnType<typeof readSupplySummary>>;

/** What Today mentions. It is read after a save, so that confirming a dose does not wait for it. */
export const readSupplyAlerts = (store: AppStore) =>
  store.read(async (context) => {
    const { supplyWarningDays } = context.profile;
    const stocks = await queryStocks(context, supplyWarningDays + 1);
    const { mismatches } = await queryPillBoxStatus(context);
    return {
      lowStocks: stocks.filter((stock) => isLowStock(stock, supplyWarningDays, context.now.day)),
      unknownStock: stocks.find(isUnknownStock),
      mismatches,
    };
  });

export type SupplyAlerts = Awaited<ReturnType<typeof readSupplyAlerts>>;
