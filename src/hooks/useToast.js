import { createContext, useContext, useMemo } from 'react';
import { getErrorText } from '../i18n/getErrorText';
import { reportUnexpectedError } from '../services/errorReporting';
import { useServices } from './useServices';

/** Holds the function that replaces the visible toast. */
export const ToastContext = createContext(null);

/** Returns the stable functions `showToast(message, { onUndo })` and `showErrorToast(error)`. */
export function useToast() {
  const setToast = useContext(ToastContext);
  const { errorReporter } = useServices();
  return useMemo(
    () => ({
      showToast: (message, { onUndo } = {}) => setToast({ message, onUndo }),
      showErrorToast(error) {
        reportUnexpectedError(errorReporter, error);
        setToast({ message: getErrorText(error), isError: true });
      },
    }),
    [setToast, errorReporter],
  );
}
