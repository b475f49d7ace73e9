import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner, NotFoundScreen, StackScreen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStudentRecords } from '../../store/studioHooks';
import { FamilyAccessCard } from './access/FamilyAccessCard';
import { ArchiveSheet } from './archive/ArchiveSheet';
import { UnarchiveSheet } from './archive/UnarchiveSheet';
import { ActionsCard } from './card/ActionsCard';
import { BillingButtons } from './card/BillingButtons';
import { CardHeading } from './card/CardHeading';
import { DetailsCard } from './card/DetailsCard';
import { RecentNotesCard } from './card/RecentNotesCard';
import { StudentStats } from './card/StudentStats';
import { UpcomingLessonsCard } from './card/UpcomingLessonsCard';
import { useStudentLimit } from './useStudentLimit';

export function StudentCardScreen({ navigation, route }: ScreenProps<'StudentCard'>): ReactElement {
  const { studentId } = route.params;
  const records = useStudentRecords(studentId);
  const { runWithinLimit } = useStudentLimit();
  const [openSheet, setOpenSheet] = useState<'archive' | 'unarchive' | null>(null);
  if (!records) return <NotFoundScreen recordName="student" />;

  const { student } = records;
  const isArchived = student.status === 'archived';
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <StackScreen
      action={{ label: 'Edit', onPress: () => navigation.navigate('StudentForm', { studentId }) }}
    >
      <CardHeading student={student} />
      {isArchived && (
        <Banner
          icon="inventory-2"
          message={`${student.firstName} is archived.`}
          action={{
            label: 'Unarchive',
            onPress: () => runWithinLimit(() => setOpenSheet('unarchive')),
          }}
        />
      )}
      <StudentStats records={records} />
      <BillingButtons studentId={studentId} />
      <DetailsCard records={records} />
      <RecentNotesCard records={records} />
      <UpcomingLessonsCard records={records} />
      <FamilyAccessCard student={student} />
      <ActionsCard student={student} onArchive={() => setOpenSheet('archive')} />
      {openSheet === 'archive' && !isArchived && (
        <ArchiveSheet records={records} onClose={closeSheet} />
      )}
      {openSheet === 'unarchive' && isArchived && (
        <UnarchiveSheet records={records} onClose={closeSheet} />
      )}
    </StackScreen>
  );
}
