import { Image } from 'expo-image';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageUri } from '../../hooks/files/useImageUri';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme';
import IconTile from '../common/IconTile';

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
  const { tones } = useTheme();
  const uri = useImageUri(thumbnailKey);
  const [aspectRatio, setAspectRatio] = useState(CARD_ASPECT_RATIO);
  if (!uri) {
    return <IconTile icon={icon} tone={tone} />;
  }
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tileSize,
    height: sizes.tileSize,
    borderRadius: radii.field,
  },
  page: { borderRadius: 4 },
});
