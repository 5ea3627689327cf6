import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commentFormSchema } from '../../domain/schemas/sharing';
import { useAddComment } from '../../hooks/sharing/useComments';
import { useRequestId } from '../../hooks/sharing/useRequestId';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import BareTextInput from '../common/BareTextInput';
import ErrorNotice from '../common/ErrorNotice';
import Field from '../common/Field';
import IconButton from '../common/IconButton';
import { useDiscardPrompt } from '../common/useDiscardPrompt';

export default function CommentForm({ document }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getRequestId, resetRequestId } = useRequestId();
  const { mutate, error, isPending } = useAddComment(document);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { body: '' },
    resolver: zodResolver(commentFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'body' });
  const isBlank = field.value.trim() === '';
  const { discardPrompt } = useDiscardPrompt(!isBlank);

  function handlePosted() {
    resetRequestId();
    reset();
  }

  const sendComment = handleSubmit(({ body }) =>
    mutate({ commentId: getRequestId(body), body }, { onSuccess: handlePosted }),
  );

  return (
    <>
      <Field error={fieldState.error?.message}>
        <View style={[styles.composer, { backgroundColor: colors.background }]}>
          <BareTextInput
            multiline
            numberOfLines={isBlank ? 1 : undefined}
            aria-label={t('sharing.comments.placeholder')}
            placeholder={t('sharing.comments.placeholder')}
            value={field.value}
            onChangeText={field.onChange}
            readOnly={isPending}
            style={styles.input}
          />
          {isPending ? (
            <ActivityIndicator
              aria-label={t('sharing.comments.sending')}
              color={colors.accent}
              style={styles.progress}
            />
          ) : (
            <IconButton
              variant="plain"
              color="accent"
              icon="arrow-up"
              label={t('sharing.comments.send')}
              disabled={isBlank}
              onPress={sendComment}
            />
          )}
        </View>
      </Field>
      <ErrorNotice
        title={t('sharing.comments.sendFailedTitle')}
        error={error}
        onRetry={sendComment}
      />
      {discardPrompt}
    </>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', borderRadius: radii.card },
  input: {
    flex: 1,
    minHeight: sizes.minTouchTargetSize,
    maxHeight: 3 * sizes.minTouchTargetSize,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  progress: { width: sizes.iconButtonSize, height: sizes.iconButtonSize },
});
