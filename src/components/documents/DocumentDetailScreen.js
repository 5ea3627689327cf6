import FormScreen from '../common/FormScreen';
import StackHeader from '../common/StackHeader';
import SyncErrorNotice from '../common/SyncErrorNotice';
import UploadNotice from '../files/UploadNotice';
import DocumentFacts from './DocumentFacts';
import DocumentSummary from './DocumentSummary';
import PinButton from './PinButton';

/** What the owner and recipients both see. `notice` goes above the fields, `children` below. */
export default function DocumentDetailScreen({ document, notice, footer, children }) {
  return (
    <FormScreen
      header={
        <StackHeader isLarge title={document.title}>
          <PinButton document={document} />
        </StackHeader>
      }
      footer={footer}
    >
      <DocumentSummary document={document} />
      <UploadNotice document={document} />
      <SyncErrorNotice record={document} />
      {notice}
      <DocumentFacts document={document} />
      {children}
    </FormScreen>
  );
}
