import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet that is mounted only while `isOpen`. Its content renders in a portal, one commit
 * after its owner, so the state of a text input belongs in a component inside the sheet.
 */
export default function Sheet({ isOpen, title, label = title, onClose, ...panelProps }) {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay label={label} onClose={onClose}>
      <SheetPanel title={title} onClose={onClose} {...panelProps} />
    </Overlay>
  );
}
