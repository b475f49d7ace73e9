import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import { formatRelativeDay } from '../../../../domain/dates/dayText';
import type {
  ChildOverview,
  LessonNote,
  StudioOverview,
} from '../../../../domain/families/overview';
import { listRemainingLessons } from '../../../../domain/families/overviewQueries';
import { getFullName } from '../../../../domain/students/names';
import {
  Avatar,
  Card,
  Chip,
  NoteBox,
  SectionTitle,
  Text,
  useContentPadding,
} from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useZonedNow } from '../../../store/useZonedNow';
import { spacing } from '../../../theme';
import { LESSON_APPEARANCES } from '../../lessons/lessonAppearance';
import { TimeZoneNote } from '../TimeZoneNote';
import { UpcomingLessonList } from './UpcomingLessonList';

interface ChildHistoryProps {
  studio: StudioOverview;
  child: ChildOverview;
}

export function ChildHistory({ studio, child }: ChildHistoryProps): ReactElement {
  const now = useZonedNow(studio.timeZone);
  const name = getFullName(child);
  const header = (
    <View style={styles.list}>
      <View style={styles.identity}>
        <Avatar name={name} size={60} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="small" tone="secondary">
            {child.instrument} · {studio.studioName}
          </Text>
        </View>
      </View>
      <UpcomingLessonList lessons={listRemainingLessons(child, now)} today={now.date} />
      <TimeZoneNote timeZone={studio.timeZone} />
      <View style={styles.notesTitle}>
        <SectionTitle title="Notes and homework" />
      </View>
    </View>
  );

  return (
    <FlatList
      data={child.notes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NoteCard note={item} today={now.date} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card>
          <Text tone="secondary">Notes and homework appear here after a lesson.</Text>
        </Card>
      }
      ListFooterComponent={
        child.hasEarlierNotes ? (
          <Text variant="small" tone="secondary" align="center">
            Ask your teacher for earlier notes.
          </Text>
        ) : null
      }
      initialNumToRender={4}
      contentContainerStyle={[useContentPadding(), styles.list]}
    />
  );
}

function NoteCard({ note, today }: { note: LessonNote; today: CalendarDate }): ReactElement {
  const dayText = formatRelativeDay(note.date, today, useFormatters());
  return (
    <Card>
      <View style={styles.noteHeading}>
        <Text variant="bodyStrong">{dayText}</Text>
        {note.status !== 'scheduled' && <Chip {...LESSON_APPEARANCES[note.status]} />}
      </View>
      <NoteBox
        notes={[
          { label: 'Covered', text: note.covered },
          { label: 'Homework', text: note.homework },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  titles: { flex: 1 },
  notesTitle: { marginTop: spacing.md },
  noteHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
