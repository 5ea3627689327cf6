import { useTranslation } from 'react-i18next';
import { getNotePreview } from '../../domain/noteList';
import { formatTags } from '../../domain/tags';
import { useFormat } from '../useFormat';

/** Returns what the list shows of `note`, and its screen-reader `label`. */
export function useNoteSummary(note) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = note.title || t('notes.untitled');
  const preview = note.locked ? t('notes.locked') : getNotePreview(note) || t('notes.noText');
  const date = format.formatInstantDate(note.updatedAt);
  const tagsText = formatTags(note.tags);
  const badges = [
    note.conflictOf && {
      icon: 'git-branch-outline',
      tone: 'warning',
      label: t('notes.conflictCopy'),
    },
    note.isHeld && { icon: 'phone-portrait-outline', tone: 'info', label: t('notes.held') },
    note.syncError && { icon: 'cloud-offline', tone: 'danger', label: t('notes.notSynced') },
  ].filter(Boolean);
  const label = [title, ...badges.map((badge) => badge.label), tagsText, date, preview]
    .filter(Boolean)
    .join(', ');
  return { title, preview, date, tagsText, badges, label };
}
