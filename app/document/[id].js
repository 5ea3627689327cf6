import { useLocalSearchParams } from 'expo-router';
import MissingDocument from '../../src/components/documents/MissingDocument';
import OwnDocumentDetail from '../../src/components/documents/OwnDocumentDetail';
import SharedDocumentDetail from '../../src/components/sharing/SharedDocumentDetail';
import { isSharedDocument } from '../../src/domain/documentList';
import { useDocument } from '../../src/hooks/useRecords';

export default function DocumentScreen() {
  const { id } = useLocalSearchParams();
  const document = useDocument(id);

  if (document === null) {
    return <MissingDocument id={id} />;
  }
  const Detail = isSharedDocument(document) ? SharedDocumentDetail : OwnDocumentDetail;
  return <Detail key={id} document={document} />;
}
