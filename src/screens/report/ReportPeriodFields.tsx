import { getSupportedSpan, later } from '../../diary/time/day';
import {
  ALL_TIME_DAYS,
  createReportPeriod,
  getReportSpan,
  type ReportPeriod,
} from '../../diary/trends/reportData';
import { Choice } from '../../ui/chips';
import { useLocalization } from '../../ui/environment';
import { SpanFields } from '../forms/SpanFields';
import { useToday } from '../state/store';

type Props = { period: ReportPeriod; onChange: (period: ReportPeriod) => void };

export function ReportPeriodFields({ period, onChange }: Props) {
  const { t } = useLocalization();
  const today = useToday();
  const { from, to } = getReportSpan(period, today);
  const span = { from: later(from, getSupportedSpan(today).from), to };
  const options = [
    ...[1, 3, 6].map((monthCount) => ({
      value: 30 * monthCount,
      label: t.chart.months(monthCount),
    })),
    { value: 365, label: t.chart.year },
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
    </>
  );
}
