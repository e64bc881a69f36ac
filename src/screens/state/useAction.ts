import { useRef } from 'react';

import { isDay } from '../../diary/time/day';
import { ValidationError } from '../../diary/validation';
import type { Localization } from '../../i18n/localization';
import { isStorageFullError } from '../../store/errors';
import type { AppStore } from '../../store/state';
import { FileError } from '../../transfer/inputFile';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppStore } from './store';

function formatFileError({ reason, detail }: FileError, { t, f }: Localization): string {
  if (!isDay(detail)) return t.fileErrors[reason](detail);
  const formatMessage =
    reason === 'invalidField' ? t.restoreCheck.damagedEntry : t.fileErrors[reason];
  return formatMessage(f.formatDay(detail, 'date'));
}

/** Returns null for an error that the patient's input does not explain. */
function formatInputError(error: unknown, localization: Localization): string | null {
  if (error instanceof ValidationError) return localization.t.validationErrors[error.reason];
  if (error instanceof FileError) return formatFileError(error, localization);
  return null;
}

export function useReportFailure(failureTitle?: string) {
  const localization = useLocalization();
  const { t } = localization;
  const { showAlert } = useDialogs();
  const { device } = useAppStore();
  return (error: unknown) => {
    const message = formatInputError(error, localization);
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
