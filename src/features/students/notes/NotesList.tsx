import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { findOccurrence } from '../../../../domain/schedule/expand';
import { searchNotes } from '../../../../domain/students/searchNotes';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { EmptyState, SearchField, useContentPadding } from '../../../components/ui';
import { spacing } from '../../../theme';
import { LessonNotesCard } from './LessonNotesCard';

export function NotesList({ records }: { records: StudentRecords }): ReactElement {
  const [query, setQuery] = useState('');
  const lessons = searchNotes(records, query);
  const isSearching = query !== '';

  return (
    <FlatList
      data={lessons}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <LessonNotesCard
          lesson={item}
          isOnSchedule={findOccurrence(records, item.id) !== undefined}
        />
      )}
      ListHeaderComponent={
        isSearching || lessons.length > 0 ? (
          <SearchField
            accessibilityLabel="Search notes"
            placeholder="A piece, scale or exercise"
            value={query}
            onChangeText={setQuery}
          />
        ) : null
      }
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            icon="search-off"
            tone="neutral"
            title="No note matches"
            hint="Check the spelling, or try fewer words."
          />
        ) : (
          <EmptyState
            icon="edit-note"
            title="No notes yet"
            hint="Open a lesson to write what you covered and the homework."
          />
        )
      }
      initialNumToRender={6}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentPadding(), styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
