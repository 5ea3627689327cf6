import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import DocumentForm from '../../src/components/documents/DocumentForm';
import MissingDocument from '../../src/components/documents/MissingDocument';
import { useRecord } from '../../src/hooks/useRecords';

export default function DocumentFormScreen() {
  const { id, folderId } = useLocalSearchParams();
  const storedDocument = useRecord('document', id);
  // If another device deletes the document meanwhile, the form stays and saves a new one.
  const [document, setDocument] = useState(storedDocument);
  if (storedDocument !== null && storedDocument !== document) {
    setDocument(storedDocument);
  }

  if (id !== undefined && document?.id !== id) {
    return <MissingDocument id={id} />;
  }
  return (
    <DocumentForm
      key={id}
      document={id ? document : null}
      isDeleted={id !== undefined && storedDocument === null}
      folderId={folderId}
    />
  );
}
