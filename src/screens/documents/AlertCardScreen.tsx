import { renderAlertCard } from '../../report/renderAlertCard';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { AlertCard, useAlertCardData } from './AlertCard';
import { usePdfGenerator } from './usePdfGenerator';

export function AlertCardScreen({ navigation }: RouteProps<'AlertCard'>) {
  const localization = useLocalization();
  const messages = localization.t.alertCard;
  const data = useAlertCardData();
  const { isGenerating, generatePdf } = usePdfGenerator();
  const generateCard = () =>
    generatePdf((store) => renderAlertCard(data, store.now().day, localization));
  return (
    <Page title={messages.title}>
      <AlertCard>
        <Button label={messages.edit} onPress={() => navigation.navigate('AlertCardEditor')} />
        <Button label={messages.print} disabled={isGenerating} onPress={generateCard} />
      </AlertCard>
    </Page>
  );
}
