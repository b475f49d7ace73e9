import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { FieldErrors, UseFormGetValues, UseFormSetFocus } from 'react-hook-form';
import type { StudentEntry } from '../../../../domain/students/studentEntry';
import type { Studio } from '../../../../domain/studio/studio';
import { useDiscardGuard, useToast } from '../../../components/ui';
import { useInitialRecord } from '../../../components/useInitialRecord';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useFormSchemas } from './formSchema';
import type { StudentControl, StudentValues } from './formSchema';
import type { ValueContext } from './formValues';

export interface StudentForm {
  control: StudentControl;
  getValues: UseFormGetValues<StudentValues>;
  setFocus: UseFormSetFocus<StudentValues>;
  isDirty: boolean;
  isSaving: boolean;
  /** Validates the form, then calls `save`, or else points to the first error. */
  submitForm(save: (entry: StudentEntry) => Promise<void>): void;
  leaveForm(): void;
}

export function useStudentForm(
  getDefaultValues: (studio: Studio, context: ValueContext) => StudentValues,
): StudentForm {
  const context = { today: useToday(), ...useFormatters().getSeparators() };
  const showToast = useToast();
  const { control, getValues, setFocus, handleSubmit, formState } = useForm({
    resolver: zodResolver(useFormSchemas().studentSchema),
    defaultValues: useInitialRecord((studio) => getDefaultValues(studio, context)),
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  // An invalid text field scrolls into view by taking the focus, which an overlap cannot do.
  function showOverlapError({ slots }: FieldErrors<StudentValues>): void {
    const message = slots?.root?.message ?? slots?.message;
    if (message) showToast({ message, isError: true });
  }

  return {
    control,
    getValues,
    setFocus,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    submitForm: (save) => handleSubmit(save, showOverlapError)(),
    leaveForm,
  };
}
