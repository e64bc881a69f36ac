import { renderDoseSheet } from '../../report/renderDoseSheet';
import { readDoseSheetData } from '../../store/report';
import { Button } from '../../ui/Button';
import { useWording } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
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
      <Text>{t.doseSheet.intro}</Text>
      <Notice message={t.doseSheet.replaceHint} />
    </Page>
  );
}
