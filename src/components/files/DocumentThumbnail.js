import { getDisplayedFile } from '../../domain/documentFile';
import FileThumbnail from './FileThumbnail';

export default function DocumentThumbnail({ document, size, fallback }) {
  const thumbnailKey = getDisplayedFile(document)?.thumbnailKey;
  return <FileThumbnail thumbnailKey={thumbnailKey} size={size} fallback={fallback} />;
}
