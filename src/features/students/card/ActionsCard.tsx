import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Student } from '../../../../domain/records/student';
import { IconBadge, ListCard, ListRow } from '../../../components/ui';
import type { MenuItem } from '../../../components/ui';
import { useStudentLimit } from '../useStudentLimit';

interface ActionsCardProps {
  student: Student;
  onArchive(): void;
}

export function ActionsCard({ student, onArchive }: ActionsCardProps): ReactElement {
  const { navigate } = useNavigation();
  const { runWithinLimit } = useStudentLimit();
  const studentId = student.id;
  const isActive = student.status === 'active';

  const actions: (MenuItem | false)[] = [
    isActive && {
      label: 'Add extra lesson',
      icon: 'more-time',
      onPress: () => navigate('ExtraLessonForm', { studentId }),
    },
    isActive && {
      label: 'Days off',
      icon: 'beach-access',
      onPress: () => navigate('DaysOff', { studentId }),
    },
    {
      label: 'Add charge or discount',
      icon: 'sell',
      onPress: () => navigate('AdjustmentForm', { studentId }),
    },
    {
      label: 'Add a sibling',
      icon: 'person-add',
      onPress: () => runWithinLimit(() => navigate('StudentForm', { siblingId: studentId })),
    },
    isActive && {
      label: 'Archive student',
      icon: 'inventory-2',
      isDestructive: true,
      onPress: onArchive,
    },
  ];

  return (
    <ListCard>
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleTone={isDestructive ? 'red' : 'default'}
            leading={<IconBadge icon={icon} tone={isDestructive ? 'red' : 'blue'} size={32} />}
            hasChevron={!isDestructive}
            onPress={onPress}
          />
        ))}
    </ListCard>
  );
}
