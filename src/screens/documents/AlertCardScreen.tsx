import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';

import { renderAlertCard } from '../../report/renderAlertCard';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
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
      <AlertCard />
      <ListBox hasIcons>
        <LinkRow
          glyph={Pencil}
          label={messages.edit}
          onPress={() => navigation.navigate('AlertCardEditor')}
        />
        <LinkRow
          glyph={Printer}
          label={messages.print}
          disabled={isGenerating}
          onPress={generateCard}
        />
      </ListBox>
    </Page>
  );
}
