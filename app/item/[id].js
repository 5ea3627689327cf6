import { useLocalSearchParams } from 'expo-router';
import ItemDetail from '../../src/components/items/ItemDetail';
import MissingItem from '../../src/components/items/MissingItem';
import { useRecord } from '../../src/hooks/useRecords';

export default function ItemScreen() {
  const { id } = useLocalSearchParams();
  const item = useRecord('item', id);
  return item ? <ItemDetail item={item} /> : <MissingItem />;
}
