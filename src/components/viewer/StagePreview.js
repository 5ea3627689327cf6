import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STAGE_PADDING } from '../../domain/viewerProtocol';

export default function StagePreview({ uri, title, onSettled }) {
  const { t } = useTranslation();

  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={t('viewer.preview', { title })}
      contentFit="contain"
      cachePolicy="none"
      priority="high"
      onDisplay={onSettled}
      onError={onSettled}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, margin: STAGE_PADDING },
});
