import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { TabletPart } from '../../diary/model';
import type { Stock, StockForecast } from '../../diary/supply/stock';
import type { Day } from '../../diary/time/day';
import type { Catalogue } from '../en';
import type { AmountFormats } from './amountFormats';
import type { DateFormats } from './dateFormats';

/** Amounts, strengths and counts are passed as they are stored. */
export function createSupplyFormats(t: Catalogue, f: AmountFormats & DateFormats) {
  const formatStoredMg = (amount: number) => f.formatMg(amount / AMOUNT_SCALE);
  const toTablets = (count: number) => ({ value: count / AMOUNT_SCALE, unit: 'tablet' as const });
  const formatTabletCount = (count: number) => f.formatMeasure(toTablets(count));

  const formatPart = ({ strength, count }: TabletPart) =>
    strength === null
      ? formatTabletCount(count)
      : `${f.formatFigure(toTablets(count))}\u00a0×\u00a0${formatStoredMg(strength)}`;

  function formatSpokenPart({ strength, count }: TabletPart): string {
    const tablets = f.formatSpokenAmount(toTablets(count));
    if (strength === null) return tablets;
    return t.amounts.tabletsOf(
      tablets,
      f.formatSpokenAmount({ value: strength / AMOUNT_SCALE, unit: 'mg' }),
    );
  }

  function describeForecast(forecast: StockForecast, today: Day): string {
    if (!('date' in forecast)) return t.stockForecasts[forecast.kind];
    const isThisYear = forecast.date.slice(0, 4) === today.slice(0, 4);
    const day = f.formatDay(forecast.date, isThisYear ? 'dayLongMonth' : 'date');
    return t.stockForecasts[forecast.kind](day);
  }

  return {
    formatStoredMg,
    formatTabletCount,
    /** "1 × 3 mg + 1 × 1 mg". A line can break only before a plus. */
    formatTablets: (parts: readonly TabletPart[]) => parts.map(formatPart).join(' +\u00a0'),
    formatSpokenTablets: (parts: readonly TabletPart[]) =>
      parts.map(formatSpokenPart).join(` ${t.combinations.plus} `),
    describeStrength: (strength: number | null) =>
      strength === null ? t.medicine.units.tablet : t.strengths.tablets(formatStoredMg(strength)),
    describeForecast,
    /** The tablets left, if that is known, and how long they last. */
    describeStock: ({ balance, forecast }: Stock, today: Day): string[] => [
      ...(balance === null ? [] : [t.supply.left(formatTabletCount(balance))]),
      describeForecast(forecast, today),
    ],
  };
}
