import Printer from 'lucide-react-native/icons/printer';

import { renderDoseSheet } from '../../report/renderDoseSheet';
import { readDoseSheetData } from '../../store/report';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useWording } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { Page } from '../shared/Page';
import { usePdfGenerator } from '../shared/usePdfGenerator';

export function DoseSheetScreen() {
  const wording = useWording();
  const { t } = wording;
  const { isGenerating, generatePdf } = usePdfGenerator();
  const generateSheet = () =>
    generatePdf(async (store) => renderDoseSheet(await readDoseSheetData(store), wording));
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
