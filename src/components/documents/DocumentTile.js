import { sizes } from '../../theme';
import IconTile from '../common/IconTile';
import DocumentThumbnail from '../files/DocumentThumbnail';
import { DOCUMENT_TYPE_STYLES } from './documentTypes';

/** The thumbnail of `document`, or the icon of its type when there is none. */
export default function DocumentTile({ document }) {
  const { icon, tone } = DOCUMENT_TYPE_STYLES[document.type];
  return (
    <DocumentThumbnail
      document={document}
      size={sizes.tileSize}
      fallback={<IconTile icon={icon} tone={tone} />}
    />
  );
}
