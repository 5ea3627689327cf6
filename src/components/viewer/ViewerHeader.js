import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import HeaderBar from '../common/HeaderBar';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import FileStateLabel from '../files/FileStateLabel';

export default function ViewerHeader({ document }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { showErrorToast } = useToast();
  const goBack = useGoBack();
  const [isSharing, setIsSharing] = useState(false);

  function shareFile() {
    setIsSharing(true);
    files
      .shareFile(document)
      .catch(showErrorToast)
      .finally(() => setIsSharing(false));
  }

  return (
    <HeaderBar>
      <IconButton icon="close" label={t('common.close')} variant="muted" onPress={goBack} />
      {document && (
        <>
          <View style={styles.heading}>
            <Text
              variant="heading"
              maxFontSizeMultiplier={1.4}
              role="heading"
              align="center"
              numberOfLines={1}
            >
              {document.title}
            </Text>
            <FileStateLabel document={document} variant="inline" />
          </View>
          <IconButton
            icon="share-outline"
            label={t('viewer.share')}
            variant="muted"
            disabled={isSharing}
            onPress={shareFile}
          />
        </>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'center' },
});
