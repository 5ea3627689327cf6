import { Image } from 'expo-image';
import clamp from 'lodash/clamp';
import { useState } from 'react';

const MIN_ASPECT_RATIO = 358 / 196;
const MAX_ASPECT_RATIO = 4;

/** The top of a page at full width. A wide page, such as a boarding pass, is shown whole. */
export default function PreviewImage({ uri }) {
  const [pageAspectRatio, setPageAspectRatio] = useState(MIN_ASPECT_RATIO);
  return (
    <Image
      testID="document-preview"
      aria-hidden
      source={{ uri }}
      cachePolicy="none"
      contentFit="cover"
      contentPosition="top"
      onLoad={({ source }) => setPageAspectRatio(source.width / source.height)}
      style={{ aspectRatio: clamp(pageAspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}
    />
  );
}
