import { useRef } from 'react';

import { ValidationError } from '../../diary/validation';
import type { Catalogue } from '../../i18n/en';
import { isStorageFullError } from '../../store/errors';
import type { AppStore } from '../../store/state';
import { FileError } from '../../transfer/fileText';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppStore } from './store';

/** Returns null for an error that the patient's input does not explain. */
function formatInputError(error: unknown, t: Catalogue): string | null {
  if (error instanceof ValidationError) return t.validationErrors[error.reason];
  if (error instanceof FileError) return t.fileErrors[error.reason](error.detail);
  return null;
}

export function useReportFailure(failureTitle?: string) {
  const { t } = useLocalization();
  const { showAlert } = useDialogs();
  const { device } = useAppStore();
  return (error: unknown) => {
    const message = formatInputError(error, t);
    if (message === null) device.logError(error);
    return showAlert({
      title: failureTitle ?? t.failures.title,
      message: message ?? t.failures[isStorageFullError(error) ? 'storageFull' : 'unexpected'],
    });
  };
}

/** Returns the text of the success toast, or nothing if it was cancelled or needs no toast. */
export type Action = (store: AppStore) => Promise<string | null | void> | void;

/** Runs one action at a time and ignores calls while it runs. An error is shown in a dialog. */
export function useAction(failureTitle?: string) {
  const store = useAppStore();
  const reportFailure = useReportFailure(failureTitle);
  const isRunning = useRef(false);
  return async (action: Action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const toast = await action(store);
      if (toast) store.device.toast(toast);
    } catch (error) {
      await reportFailure(error);
    } finally {
      isRunning.current = false;
    }
  };
}
