import Sheet from '../common/Sheet';
import TimeZoneList from './TimeZoneList';

export default function TimeZoneSheet({ isOpen, title, value, wallClock, onChange, onClose }) {
  function selectZone(zone) {
    onChange(zone);
    onClose();
  }

  return (
    <Sheet isList isOpen={isOpen} title={title} onClose={onClose}>
      <TimeZoneList value={value} wallClock={wallClock} onSelect={selectZone} />
    </Sheet>
  );
}
