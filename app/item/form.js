import { useLocalSearchParams } from 'expo-router';
import ItemForm from '../../src/components/items/ItemForm';
import MissingItem from '../../src/components/items/MissingItem';
import { useHasExisted } from '../../src/hooks/useHasExisted';
import { useRecord } from '../../src/hooks/useRecords';

export default function ItemFormScreen() {
  const { id, kind } = useLocalSearchParams();
  const item = useRecord('item', id);
  const hasExisted = useHasExisted(id, item);

  if (id && !hasExisted) {
    return <MissingItem id={id} />;
  }
  return <ItemForm key={id} item={item} initialKind={kind} />;
}
