import { Image } from 'expo-image';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useImageUri } from '../../hooks/files/useImageUri';
import IconTile from '../common/IconTile';
import Tile from '../common/Tile';

const PAGE_LENGTH = 38;
const CARD_ASPECT_RATIO = 1.6;
const MAX_ELONGATION = 2;

function getPageSize(imageAspectRatio) {
  const aspectRatio = clamp(imageAspectRatio, 1 / MAX_ELONGATION, MAX_ELONGATION);
  return {
    width: PAGE_LENGTH * Math.min(1, aspectRatio),
    height: PAGE_LENGTH / Math.max(1, aspectRatio),
  };
}

/** The whole image `thumbnailKey` on a tinted tile, or `icon` while the image is unavailable. */
export default function FileThumbnail({ thumbnailKey, icon, tone = 'accent' }) {
  const uri = useImageUri(thumbnailKey);
  const [aspectRatio, setAspectRatio] = useState(CARD_ASPECT_RATIO);
  if (!uri) {
    return <IconTile icon={icon} tone={tone} />;
  }
  return (
    <Tile tone={tone}>
      <Image
        aria-hidden
        testID="file-thumbnail"
        source={{ uri }}
        recyclingKey={thumbnailKey}
        cachePolicy="none"
        contentFit="cover"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.page, getPageSize(aspectRatio)]}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: 4 },
});
