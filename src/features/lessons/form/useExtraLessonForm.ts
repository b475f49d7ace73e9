import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import type { CalendarDate } from '../../../../domain/dates/calendar';
import type { Edit } from '../../../../domain/edits/edit';
import { addExtraLesson } from '../../../../domain/edits/lessonCommands';
import type { LessonTime } from '../../../../domain/edits/lessonCommands';
import { requireRecords } from '../../../../domain/edits/requireRecords';
import type { Amount } from '../../../../domain/money/amount';
import { getRateOn } from '../../../../domain/schedule/rates';
import { listOpenSlots } from '../../../../domain/schedule/slots';
import { DEFAULT_LESSON_LENGTH_MIN } from '../../../../domain/students/suggestions';
import type { Studio } from '../../../../domain/studio/studio';
import { createAmountInputSchema, studentInputSchema } from '../../../components/form';
import { useFormatters } from '../../../store/environmentHooks';
import { useStudio } from '../../../store/studioHooks';
import { createLessonTimeInput, lessonTimeInputSchema } from './lessonTimeValues';
import type { LessonTimeInput } from './lessonTimeValues';

export type FeeType = 'usual' | 'other' | 'none';

type ExtraLessonInput = LessonTimeInput & { studentId: string; otherFee: string };
type ExtraLessonValues = LessonTime & { studentId: string; otherFee: Amount };

interface ExtraLessonForm {
  form: UseFormReturn<ExtraLessonInput, unknown, ExtraLessonValues>;
  feeType: FeeType;
  setFeeType(feeType: FeeType): void;
  /** The student's rate on the chosen date. Undefined until a student is chosen. */
  usualFee: Amount | undefined;
  /** Undefined while the length is invalid. */
  time: LessonTime | undefined;
  /** Undefined while any field is invalid. */
  validValues: ExtraLessonValues | undefined;
  /** Also applies the student's usual length, unless the teacher has typed one. */
  selectStudent(studentId: string): void;
  buildEdit(studio: Studio, values: ExtraLessonValues): Edit;
}

/** Ignores the amount field while it is hidden. */
const zeroFeeSchema = z.pipe(
  z.string(),
  z.transform(() => 0),
);

export function useExtraLessonForm(
  occurrenceId: string,
  initialDate: CalendarDate,
  initialStudentId: string,
): ExtraLessonForm {
  const studio = useStudio();
  const separators = useFormatters().getSeparators();
  const [feeType, setFeeType] = useState<FeeType>('usual');
  const [defaultValues] = useState(() => ({
    ...createLessonTimeInput(studio, initialDate),
    lengthMin: getUsualLengthText(studio, initialStudentId),
    studentId: initialStudentId,
    otherFee: '',
  }));
  const schema = z.extend(lessonTimeInputSchema, {
    studentId: studentInputSchema,
    otherFee: feeType === 'other' ? createAmountInputSchema(separators) : zeroFeeSchema,
  });
  const form = useForm<ExtraLessonInput, unknown, ExtraLessonValues>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const input = { ...defaultValues, ...useWatch({ control: form.control }) };
  const student = studio.students.get(input.studentId)?.student;

  return {
    form,
    feeType,
    setFeeType,
    usualFee: student && getRateOn(student, input.date),
    time: lessonTimeInputSchema.safeParse(input).data,
    validValues: student && schema.safeParse(input).data,
    selectStudent(studentId) {
      if (input.lengthMin === getUsualLengthText(studio, input.studentId)) {
        form.setValue('lengthMin', getUsualLengthText(studio, studentId));
      }
      form.setValue('studentId', studentId, { shouldDirty: true, shouldValidate: true });
    },
    buildEdit(currentStudio, { studentId, otherFee, ...time }) {
      const records = requireRecords(currentStudio, studentId);
      const fee = feeType === 'usual' ? getRateOn(records.student, time.date) : otherFee;
      return addExtraLesson(occurrenceId, records.student, time, fee);
    },
  };
}

function getUsualLengthText(studio: Studio, studentId: string): string {
  const records = studio.students.get(studentId);
  return String((records && listOpenSlots(records)[0]?.lengthMin) ?? DEFAULT_LESSON_LENGTH_MIN);
}
