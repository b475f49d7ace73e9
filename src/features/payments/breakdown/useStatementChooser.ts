import { useNavigation } from '@react-navigation/native';
import type { Student } from '../../../../domain/records/student';
import { useActionMenu } from '../../../components/ui';
import type { MenuItem } from '../../../components/ui';

/** Returns a function that opens the statement of one student, or asks which of several. */
export function useStatementChooser(): (students: readonly Student[]) => void {
  const { navigate } = useNavigation();
  const showActionMenu = useActionMenu();
  return (students) => {
    const items = students.map(({ id, firstName }): MenuItem => ({
      label: `${firstName}’s statement`,
      icon: 'receipt-long',
      onPress: () => navigate('Statement', { studentId: id }),
    }));
    if (items.length === 1) items[0]?.onPress();
    else showActionMenu({ items });
  };
}
