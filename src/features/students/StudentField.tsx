import type { ReactElement } from 'react';
import { getFullName } from '../../../domain/students/names';
import { usePickerState } from '../../components/form';
import { PickerField } from '../../components/ui';
import type { FieldProps } from '../../components/ui';
import { useStudentRecords } from '../../store/studioHooks';
import { StudentSheet } from './picker/StudentSheet';

interface StudentFieldProps extends Partial<FieldProps> {
  /** A student id. Null or an unknown id shows the placeholder. */
  value: string | null;
  onChange(studentId: string): void;
  /** Omits archived students, who are otherwise listed while they have a balance. */
  isActiveOnly?: boolean;
}

/** A field that opens a searchable list of students. */
export function StudentField({
  label = 'Student',
  value,
  onChange,
  isActiveOnly = false,
  ...fieldProps
}: StudentFieldProps): ReactElement {
  const student = useStudentRecords(value)?.student;
  const picker = usePickerState(onChange);
  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        valueText={student && getFullName(student)}
        placeholder="Choose a student"
        icon="expand-more"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <StudentSheet
          isActiveOnly={isActiveOnly}
          onSelect={picker.confirm}
          onClose={picker.close}
        />
      )}
    </>
  );
}
