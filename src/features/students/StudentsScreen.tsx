import type { ReactElement } from 'react';
import { EmptyState, FloatingAddButton, TabScreen, useActionMenu } from '../../components/ui';
import type { MenuItem } from '../../components/ui';
import type { TeacherTabProps } from '../../navigation/types';
import { useStudioSelector } from '../../store/studioHooks';
import { useCsvExport } from '../export/useCsvExport';
import { SyncBanner } from '../sync/SyncBanner';
import { RosterList } from './list/RosterList';
import { useStudentLimit } from './useStudentLimit';

export function StudentsScreen({ navigation }: TeacherTabProps<'Students'>): ReactElement {
  const hasStudents = useStudioSelector(({ students }) => students.size > 0);
  const { runWithinLimit } = useStudentLimit();
  const { exportStudents } = useCsvExport();
  const showMenu = useActionMenu();

  function openNewStudent(): void {
    runWithinLimit(() => navigation.navigate('StudentForm'));
  }

  const importItem: MenuItem = {
    label: 'Import students',
    icon: 'file-download',
    onPress: () => navigation.navigate('ImportStudents'),
  };
  const rosterItems: MenuItem[] = [
    { label: 'Export students', icon: 'ios-share', onPress: exportStudents },
    { label: 'Days off', icon: 'beach-access', onPress: () => navigation.navigate('DaysOff') },
  ];

  return (
    <TabScreen
      title="Students"
      action={{
        label: 'More actions',
        icon: 'more-horiz',
        onPress: () => showMenu({ items: [importItem, ...(hasStudents ? rosterItems : [])] }),
      }}
      isScrollable={!hasStudents}
      floatingButton={
        hasStudents && (
          <FloatingAddButton accessibilityLabel="Add student" onPress={openNewStudent} />
        )
      }
    >
      {hasStudents ? (
        <RosterList />
      ) : (
        <>
          <SyncBanner />
          <EmptyState
            icon="people"
            title="No students yet"
            hint="Add a student once, and their lessons and tuition fill in every week."
            action={{ label: 'Add student', icon: 'add', onPress: openNewStudent }}
            secondaryAction={{ label: 'Import a spreadsheet', onPress: importItem.onPress }}
          />
        </>
      )}
    </TabScreen>
  );
}
