import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Fab from '../../src/components/common/Fab';
import ListSkeleton from '../../src/components/common/ListSkeleton';
import Screen from '../../src/components/common/Screen';
import SearchBar from '../../src/components/common/SearchBar';
import TabHeader from '../../src/components/common/TabHeader';
import TagFilterRow from '../../src/components/common/TagFilterRow';
import EmptyNotes from '../../src/components/notes/EmptyNotes';
import NoteList from '../../src/components/notes/NoteList';
import UnlockSheet from '../../src/components/notes/UnlockSheet';
import { useNoteActions } from '../../src/hooks/notes/useNoteActions';
import { useNoteList } from '../../src/hooks/notes/useNoteList';
import { spacing } from '../../src/theme';

const addNote = () => router.navigate('/note/new');

export default function NotesScreen() {
  const { t } = useTranslation();
  const { notes, isLoaded, hasNotes, isSearching, query, setQuery, tags, tag, setTag } =
    useNoteList();
  const { actions, unlockSheetProps } = useNoteActions();

  function clearFilters() {
    setQuery('');
    setTag(null);
  }

  const placeholder = isLoaded ? (
    <EmptyNotes hasNotes={hasNotes} onAdd={addNote} onClear={clearFilters} />
  ) : (
    <ListSkeleton />
  );

  return (
    <Screen>
      <TabHeader title={t('notes.title')} />
      {hasNotes && (
        <View style={styles.filters}>
          <SearchBar value={query} onChangeText={setQuery} placeholder={t('notes.search')} />
          <TagFilterRow tags={tags} value={tag} onChange={setTag} />
        </View>
      )}
      <NoteList
        notes={notes}
        isSearching={isSearching}
        actions={actions}
        placeholder={placeholder}
      />
      <UnlockSheet {...unlockSheetProps} />
      {hasNotes && <Fab label={t('notes.add')} onPress={addNote} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.sectionGap,
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: spacing.sectionGap,
  },
});
