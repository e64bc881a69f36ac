import Printer from 'lucide-react-native/icons/printer';

import { renderDoseSheet } from '../../report/renderDoseSheet';
import { readDoseSheetData } from '../../store/report';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { Page } from '../forms/Page';
import { usePdfGenerator } from './usePdfGenerator';

export function DoseSheetScreen() {
  const localization = useLocalization();
  const { t } = localization;
  const { isGenerating, generatePdf } = usePdfGenerator();
  const generateSheet = () =>
    generatePdf(async (store) => renderDoseSheet(await readDoseSheetData(store), localization));
  return (
    <Page
      title={t.doseSheet.title}
      footer={
        <Button
          kind="main"
          label={t.reportBuilder.generate}
          disabled={isGenerating}
          onPress={generateSheet}
        />
      }
    >
      <EmptyState glyph={Printer} hint={t.doseSheet.intro} />
      <Notice message={t.doseSheet.replaceHint} />
    </Page>
  );
}
