import { useTranslation } from 'react-i18next';
import { addTag, formatTags, hasTag } from '../../domain/tags';
import Chip from './Chip';
import ChipScroller from './ChipScroller';

/** Selects at most one of `tags`; pressing the selected tag clears the filter. */
export default function TagFilterRow({ tags, value, onChange }) {
  const { t } = useTranslation();
  // The selected tag stays listed after its last record is gone, so that it can be cleared.
  const listedTags = value ? addTag(tags, value) : tags;
  if (listedTags.length === 0) {
    return null;
  }
  return (
    <ChipScroller role="group" aria-label={t('common.tagInput.filterLabel')}>
      {listedTags.map((tag) => {
        const isSelected = Boolean(value) && hasTag([value], tag);
        return (
          <Chip
            key={tag}
            label={formatTags([tag])}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : tag)}
          />
        );
      })}
    </ChipScroller>
  );
}
