import Share from 'lucide-react-native/icons/share';

import type { SinceInr } from '../../diary/trends/sinceInr';
import { formatSinceInr, formatSinceInrText, type SummaryRow } from '../../i18n/sinceInrFormats';
import { readSinceInr } from '../../store/inr/sinceInr';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { DetailRow, FactRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';

const renderFact = (row: SummaryRow) => <FactRow key={row.label} {...row} />;

const renderEvent = ({ label, value }: SummaryRow, index: number) => (
  <DetailRow key={index} label={value} detail={label} />
);

function Summary({ summary }: { summary: SinceInr }) {
  const localization = useLocalization();
  const { t, f } = localization;
  const profile = useProfile();
  const runAction = useAction();
  const { facts, week, events } = formatSinceInr(summary, profile, localization);
  const shareText = () =>
    runAction(({ device }) => device.shareText(formatSinceInrText(summary, profile, localization)));
  return (
    <>
      <Hint>{f.span(summary.span)}</Hint>
      <ListBox>{facts.map(renderFact)}</ListBox>
      <Section title={week.title}>
        <ListBox>{week.rows.map(renderFact)}</ListBox>
      </Section>
      {events.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.length > 0 ? (
            <CappedList items={rows} row={renderEvent} />
          ) : (
            <Hint>{t.sinceInr.nothing}</Hint>
          )}
        </Section>
      ))}
      <Button glyph={Share} label={t.sinceInr.share} onPress={shareText} />
    </>
  );
}

export function SinceInrScreen({ route }: RouteProps<'SinceInr'>) {
  const { t } = useLocalization();
  const { data: summary, failure } = useQuery(readSinceInr, route.params.visitDate);
  return <Page title={t.sinceInr.title}>{summary ? <Summary summary={summary} /> : failure}</Page>;
}
