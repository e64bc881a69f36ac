import { useState } from 'react';

import { type OnProgress, scaleProgress } from '../../batches';
import type { Pdf, Printable } from '../../device';
import type { AppStore } from '../../store/state';
import { trackProgress } from '../../store/trackProgress';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/dialogs/DialogHost';
import { DialogBody } from '../../ui/dialogs/dialogs';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { ErrorText } from '../../ui/inputs/Field';
import { useAction } from '../state/useAction';

/** Stays open under the system's preview and share sheet, so that the patient can use both. */
function PdfDialog({ pdf, onClose }: { pdf: Pdf; onClose: () => void }) {
  const { t } = useLocalization();
  const { device } = useEnvironment();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function presentPdf(present: () => Promise<void>) {
    // Android rejects a second share request while one is open.
    if (status === 'busy') return;
    setStatus('busy');
    try {
      await present();
      setStatus('idle');
    } catch (error) {
      device.logError(error);
      setStatus('failed');
    }
  }

  const buttons = (
    <>
      <Button label={t.reportBuilder.preview} onPress={() => presentPdf(pdf.preview)} />
      <Button kind="main" label={t.reportBuilder.share} onPress={() => presentPdf(pdf.share)} />
    </>
  );
  return (
    <DialogBody
      title={t.reportBuilder.ready}
      buttons={buttons}
      cancelLabel={t.common.done}
      onCancel={onClose}
    >
      {status === 'failed' && <ErrorText>{t.failures.title}</ErrorText>}
    </DialogBody>
  );
}

/** The rest of the time is the print engine's, which reports no progress. */
const RENDERED_FRACTION = 0.5;

export function usePdfGenerator() {
  const { t } = useLocalization();
  const showDialog = useShowDialog();
  const runAction = useAction();
  const [isGenerating, setIsGenerating] = useState(false);

  const generatePdf = (
    render: (store: AppStore, onProgress: OnProgress) => Printable | Promise<Printable>,
  ) =>
    runAction(async (store) => {
      setIsGenerating(true);
      try {
        const pdf = await trackProgress(store, async (onProgress) => {
          onProgress(0);
          const printable = await render(store, scaleProgress(onProgress, 0, RENDERED_FRACTION));
          onProgress(RENDERED_FRACTION);
          return store.device.makePdf(printable);
        });
        void showDialog(t.reportBuilder.ready, (close) => (
          <PdfDialog pdf={pdf} onClose={() => close(null)} />
        ));
      } finally {
        setIsGenerating(false);
      }
    });

  return { isGenerating, generatePdf };
}
