import { readDay } from '../../store/doses';
import { useWording } from '../../ui/environment';
import type { RouteProps } from '../routes';
import { Page } from '../shared/Page';
import { useToday } from '../shared/store';
import { useQuery } from '../shared/useQuery';
import { DoseForm } from './DoseForm';

export function DoseEditorScreen({ route }: RouteProps<'DoseEditor'>) {
  const { t } = useWording();
  const today = useToday();
  const opened = route.params?.date;
  const { data, failure } = useQuery(readDay, opened ?? today);
  if (!opened) return <DoseForm isNewEntry day={today} dose={undefined} />;
  if (!data) return <Page title={t.doseEditor.title}>{failure}</Page>;
  return <DoseForm day={opened} dose={data.dose} />;
}
