import { useRef } from 'react';

import { Refusal } from '../../diary/refusal';
import type { AppStore } from '../../store/state';
import { useDialogs } from '../../ui/dialogs';
import { useWording } from '../../ui/environment';
import { useAppStore } from './store';

export function useReportFailure() {
  const { t } = useWording();
  const { tell } = useDialogs();
  return (error: unknown) =>
    tell({
      title: t.failures.title,
      message: error instanceof Refusal ? t.refusals[error.reason] : t.failures.unexpected,
    });
}

/** What an action gives back is shown as a toast, so it gives nothing when it was cancelled. */
type Work = (store: AppStore) => Promise<string | null | void>;

/**
 * Runs what a tap asks for. A second tap is ignored while the first is at work, and a failure is
 * shown in place of the toast.
 */
export function useAction() {
  const store = useAppStore();
  const reportFailure = useReportFailure();
  const busy = useRef(false);
  return async (work: Work) => {
    if (busy.current) return;
    busy.current = true;
    try {
      const toast = await work(store);
      if (toast) store.device.toast(toast);
    } catch (error) {
      await reportFailure(error);
    } finally {
      busy.current = false;
    }
  };
}
