import { useLocalSearchParams } from 'expo-router';
import MissingNote from '../../src/components/notes/MissingNote';
import NoteEditor from '../../src/components/notes/NoteEditor';
import { useHasExisted } from '../../src/hooks/useHasExisted';
import { useRecord } from '../../src/hooks/useRecords';

export default function NoteScreen() {
  const { id } = useLocalSearchParams();
  const hasExisted = useHasExisted(id, useRecord('note', id));

  if (id === 'new') {
    return <NoteEditor key={id} initialId={null} />;
  }
  return hasExisted ? <NoteEditor key={id} initialId={id} /> : <MissingNote id={id} />;
}
