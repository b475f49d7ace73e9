import type { ReactElement } from 'react';
import { getFullName } from '../../../../domain/students/names';
import { Avatar, ListCard, ListRow } from '../../../components/ui';
import { useStudentRecords } from '../../../store/studioHooks';

interface StudentSummaryProps {
  studentId: string;
  subtitle: string;
}

/** Names the student of an existing record, which an edit cannot change. */
export function StudentSummary({ studentId, subtitle }: StudentSummaryProps): ReactElement | null {
  const student = useStudentRecords(studentId)?.student;
  if (!student) return null;
  const name = getFullName(student);
  return (
    <ListCard>
      <ListRow title={name} subtitle={subtitle} leading={<Avatar name={name} />} />
    </ListCard>
  );
}
