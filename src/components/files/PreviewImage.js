import { Image } from 'expo-image';
import { useState } from 'react';

const CROPPED_ASPECT_RATIO = 358 / 196;
const MIN_LANDSCAPE_ASPECT_RATIO = 1.3;
const MAX_ASPECT_RATIO = 4;

function getFrameAspectRatio(pageAspectRatio) {
  return pageAspectRatio < MIN_LANDSCAPE_ASPECT_RATIO
    ? CROPPED_ASPECT_RATIO
    : Math.min(pageAspectRatio, MAX_ASPECT_RATIO);
}

/** A landscape page, such as a card or a boarding pass, whole; of any other page, the top. */
export default function PreviewImage({ uri }) {
  const [pageAspectRatio, setPageAspectRatio] = useState(CROPPED_ASPECT_RATIO);
  return (
    <Image
      testID="document-preview"
      aria-hidden
      source={{ uri }}
      cachePolicy="none"
      contentFit="cover"
      contentPosition="top"
      onLoad={({ source }) => setPageAspectRatio(source.width / source.height)}
      style={{ aspectRatio: getFrameAspectRatio(pageAspectRatio) }}
    />
  );
}
