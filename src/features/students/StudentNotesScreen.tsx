import type { ReactElement } from 'react';
import { NotFoundScreen, StackScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStudentRecords } from '../../store/studioHooks';
import { NotesList } from './notes/NotesList';

export function StudentNotesScreen({ route }: ScreenProps<'StudentNotes'>): ReactElement {
  const records = useStudentRecords(route.params.studentId);
  if (!records) return <NotFoundScreen recordName="student" />;
  return (
    <StackScreen title={`${records.student.firstName}’s notes`} isScrollable={false}>
      <NotesList records={records} />
    </StackScreen>
  );
}
