import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useImageUri } from '../../hooks/files/useImageUri';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';

/** The image `thumbnailKey` as a square tile, or `fallback` while it is unavailable. */
export default function FileThumbnail({ thumbnailKey, size, fallback = null }) {
  const { colors } = useTheme();
  const uri = useImageUri(thumbnailKey);
  if (!uri) {
    return fallback;
  }
  return (
    <Image
      aria-hidden
      testID="file-thumbnail"
      source={{ uri }}
      recyclingKey={thumbnailKey}
      cachePolicy="none"
      contentFit="cover"
      contentPosition="top left"
      style={[styles.image, { width: size, height: size, borderColor: colors.divider }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.tileSmall, borderWidth: 1 },
});
