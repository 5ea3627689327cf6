import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import ItemDetail from '../../src/components/items/ItemDetail';
import MissingItem from '../../src/components/items/MissingItem';
import { useItemActions } from '../../src/hooks/items/useItemActions';
import { useGoBack } from '../../src/hooks/useGoBack';
import { useRecord } from '../../src/hooks/useRecords';

export default function ItemScreen() {
  const { id } = useLocalSearchParams();
  const goBack = useGoBack();
  const { deleteItem } = useItemActions();
  // Keeps the content on screen from the deletion until the screen has closed.
  const [deletedItem, setDeletedItem] = useState(null);
  const item = useRecord('item', id) ?? deletedItem;

  async function deleteAndLeave() {
    setDeletedItem(item);
    if (await deleteItem(item)) {
      goBack();
    } else {
      setDeletedItem(null);
    }
  }

  if (!item) {
    return <MissingItem id={id} />;
  }
  return <ItemDetail item={item} onDelete={deletedItem ? undefined : deleteAndLeave} />;
}
