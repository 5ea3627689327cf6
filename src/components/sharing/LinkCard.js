import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import LinkRow from './LinkRow';

const VISIBLE_TOKEN_LENGTH = 8;

/** An active link, with the ways to pass it on. */
export default function LinkCard({ document, link }) {
  const { t } = useTranslation();
  const { sharing, systemShare, systemPrompts } = useServices();
  const { showErrorToast } = useToast();
  const copyText = useCopyText();
  const url = sharing.getLinkUrl(link);

  function sendLink() {
    systemPrompts.run(() => systemShare.shareText(url)).catch(showErrorToast);
  }

  // Every link has the same host, so the token is what tells two of them apart.
  return (
    <Card>
      <LinkRow
        document={document}
        link={link}
        title={`…/s/${link.token.slice(0, VISIBLE_TOKEN_LENGTH)}…`}
      />
      <View style={styles.actions}>
        <Button
          isSmall
          variant="tinted"
          icon="copy-outline"
          label={t('sharing.links.copy')}
          onPress={() => copyText(url, t('sharing.links.copied'))}
          style={styles.action}
        />
        <Button
          isSmall
          variant="tinted"
          icon="share-outline"
          label={t('sharing.links.share')}
          onPress={sendLink}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1 },
});
