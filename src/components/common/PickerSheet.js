import PickerPrompt from './PickerPrompt';

/** Asks for a date or time while `isOpen`. Each opening starts again from `value`. */
export default function PickerSheet({ isOpen, ...promptProps }) {
  return isOpen ? <PickerPrompt {...promptProps} /> : null;
}
