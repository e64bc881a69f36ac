import { getEarlierDay, getLaterDay, getSupportedSpan, type Span } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { DayField } from '../../ui/inputs/pickerFields';
import { useToday } from '../state/store';

/** Moving one end past the other moves both, so `span` is never inverted. */
export function SpanFields({
  span,
  onChange,
}: {
  span: Span | null;
  onChange: (span: Span) => void;
}) {
  const { t } = useLocalization();
  const today = useToday();
  const validDays = getSupportedSpan(today);
  return (
    <>
      <DayField
        label={t.common.firstDay}
        value={span?.from ?? null}
        opensAt={today}
        within={validDays}
        onChange={(from) => onChange({ from, to: getLaterDay(from, span?.to ?? from) })}
      />
      <DayField
        label={t.common.lastDay}
        value={span?.to ?? null}
        opensAt={today}
        within={validDays}
        onChange={(to) => onChange({ from: getEarlierDay(span?.from ?? to, to), to })}
      />
    </>
  );
}
