import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns `copyText(text, confirmation)`, which shows the outcome and never rejects. */
export function useCopyText() {
  const { clipboard, haptics } = useServices();
  const { showToast, showErrorToast } = useToast();

  return async function copyText(text, confirmation) {
    try {
      await clipboard.copyText(text);
      haptics.playSuccess();
      showToast(confirmation);
    } catch (error) {
      showErrorToast(error);
    }
  };
}
