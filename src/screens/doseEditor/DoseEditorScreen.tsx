import { readDay } from '../../store/plan/doses';
import { useLocalization } from '../../ui/environment';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { DoseForm } from './DoseForm';

export function DoseEditorScreen({ route }: RouteProps<'DoseEditor'>) {
  const { t } = useLocalization();
  const today = useToday();
  const editedDate = route.params?.date;
  const { data, failure } = useQuery(readDay, editedDate ?? today);
  if (!editedDate) return <DoseForm isNewEntry day={today} dose={undefined} />;
  if (!data) return <Page title={t.doseEditor.title}>{failure}</Page>;
  return <DoseForm day={editedDate} dose={data.dose} />;
}
