import { getLaterDay, getSupportedSpan } from '../../diary/time/day';
import {
  ALL_TIME_DAYS,
  createReportPeriod,
  findNewerReadingDate,
  getReportSpan,
  MONTH_COUNTS,
  type ReportPeriod,
} from '../../diary/trends/reportData';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { Notice } from '../../ui/Notice';
import { SpanFields } from '../forms/SpanFields';
import { useAppState, useToday } from '../state/store';

type Props = { period: ReportPeriod; onChange: (period: ReportPeriod) => void };

export function ReportPeriodFields({ period, onChange }: Props) {
  const { t, f } = useLocalization();
  const today = useToday();
  const { from, to } = getReportSpan(period, today);
  const span = { from: getLaterDay(from, getSupportedSpan(today).from), to };
  const newerReadingDate = useAppState(({ overview }) =>
    findNewerReadingDate(overview.lastReadings, span),
  );
  const options = [
    ...[...MONTH_COUNTS].map(([value, monthCount]) => ({
      value,
      label: monthCount === 12 ? t.chart.year : t.chart.months(monthCount),
    })),
    { value: ALL_TIME_DAYS, label: t.chart.allTime },
    { value: null, label: t.reportBuilder.customPeriod },
  ];
  return (
    <>
      <Choice
        label={t.common.period}
        options={options}
        value={period.periodEnd ? null : period.periodDays}
        onChange={(periodDays) =>
          onChange(periodDays ? { periodDays, periodEnd: null } : createReportPeriod(span))
        }
      />
      {period.periodEnd && (
        <SpanFields span={span} onChange={(nextSpan) => onChange(createReportPeriod(nextSpan))} />
      )}
      {newerReadingDate && (
        <Notice
          attention
          message={t.reportDetails.newerReadings(f.formatDay(newerReadingDate, 'date'))}
        />
      )}
    </>
  );
}
