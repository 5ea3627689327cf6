import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import FilterFields from './FilterFields';

/** Filters apply as they are chosen, so the button always shows the resulting count. */
export default function FilterSheet({ isOpen, onClose, search, folderNames }) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('documents.filter.title')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('documents.filter.reset')}
            onPress={search.resetFilters}
          />
          <Button
            label={t('documents.filter.show', { count: search.results.length })}
            onPress={onClose}
            style={styles.showButton}
          />
        </>
      }
    >
      <FilterFields search={search} folderNames={folderNames} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  showButton: { flexGrow: 2.5 },
});
