import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCheckFix } from '../../hooks/reminders/useCheckFix';
import { useReminderChecks } from '../../hooks/reminders/useReminderChecks';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

export default function CheckList() {
  const { t } = useTranslation();
  const { checks, failingCount } = useReminderChecks();
  const fixCheck = useCheckFix();
  const blockedChannels = useReminderStatus((state) => state.deliverySettings?.blockedChannels);
  const channels = blockedChannels?.map((name) => t(`reminders.channels.${name}.name`)).join(', ');

  function renderCheck({ name, isPassing }, index) {
    const key = `reminders.checks.${name}.${isPassing ? 'passing' : 'failing'}`;
    const title = t(`${key}.title`);
    const action = t(`reminders.checks.${name}.action`);
    return (
      <ListRow
        key={name}
        hasDivider={index > 0}
        icon={isPassing ? 'checkmark' : 'warning-outline'}
        tone={isPassing ? 'success' : 'warning'}
        title={title}
        titleLines={0}
        subtitle={t(`${key}.message`, { channels })}
        isTrailingInteractive={!isPassing}
        trailing={
          !isPassing && (
            <Button
              isSmall
              variant="tinted"
              label={action}
              aria-label={t('reminders.status.fixLabel', { action, title })}
              onPress={() => fixCheck(name)}
              style={styles.fix}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('reminders.status.checks')}
        detail={t('reminders.status.attention', { count: failingCount })}
      />
      <Card>{checks.map(renderCheck)}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  fix: { minWidth: 72, marginRight: spacing.chipGap },
});
