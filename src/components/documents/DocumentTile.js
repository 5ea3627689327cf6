import { getDisplayedFile } from '../../domain/documentFile';
import FileThumbnail from '../files/FileThumbnail';
import { DOCUMENT_TYPE_STYLES } from './documentTypes';

/** The thumbnail of `document`, or the icon of its type when there is none. */
export default function DocumentTile({ document }) {
  const { icon, tone } = DOCUMENT_TYPE_STYLES[document.type];
  const thumbnailKey = getDisplayedFile(document)?.thumbnailKey;
  return <FileThumbnail thumbnailKey={thumbnailKey} icon={icon} tone={tone} />;
}
