import { useState } from 'react';
import type { ReactElement } from 'react';
import { markAttendance } from '../../../domain/edits/lessonCommands';
import { formatCount } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';
import { Button, ListCard, SectionTitle } from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';
import { UnmarkedLessonRow } from './UnmarkedLessonRow';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

/** Lists past lessons that need attendance. A long list is revealed in pages. */
export function UnmarkedLessons({ lessons }: { lessons: readonly Lesson[] }): ReactElement {
  const saveEdits = useSaveEdits();
  const guardDoubleTap = useDoubleTapGuard();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenRowCount = lessons.length - rowCount;

  function markAllAttended(): void {
    saveEdits(() => lessons.map((lesson) => markAttendance(lesson, 'attended')), {
      message: `${formatCount(lessons.length, 'lesson')} marked attended.`,
      canUndo: true,
    });
  }

  return (
    <>
      <SectionTitle
        variant="group"
        title="Needs attendance"
        action={
          lessons.length > 1
            ? { label: `Mark all ${lessons.length} attended`, onPress: markAllAttended }
            : undefined
        }
      />
      <ListCard>
        {lessons.slice(0, rowCount).map((lesson) => (
          <UnmarkedLessonRow key={lesson.id} lesson={lesson} guardDoubleTap={guardDoubleTap} />
        ))}
        {hiddenRowCount > 0 && (
          <Button
            variant="plain"
            size="small"
            label={`Show ${Math.min(hiddenRowCount, PAGE_ROW_COUNT)} more`}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListCard>
    </>
  );
}
