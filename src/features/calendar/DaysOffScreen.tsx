import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { getDateLimits } from '../../../domain/billing/ledger';
import type { CalendarDate } from '../../../domain/dates/calendar';
import {
  findDaysOffRangeError,
  groupDaysOffLessons,
  takeDaysOff,
} from '../../../domain/edits/daysOffCommands';
import { formatCount } from '../../../domain/formatters';
import { DateField, FormSegmentedField } from '../../components/form';
import { Card, Columns, FormScreen, useDiscardGuard } from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/environmentHooks';
import { useStudio } from '../../store/studioHooks';
import { StudentField } from '../students/StudentField';
import { daysOffFormSchema, toDaysOff } from './daysOff/daysOffForm';
import { DaysOffPreview } from './daysOff/DaysOffPreview';
import { RestoreLessonsButton } from './daysOff/RestoreLessonsButton';

const SCOPE_OPTIONS = [
  { value: 'studio', label: 'Whole studio' },
  { value: 'student', label: 'One student' },
] as const;

const OUTCOME_OPTIONS = [
  { value: 'rollover', label: 'Roll over' },
  { value: 'waived', label: 'Waive' },
] as const;

const OUTCOME_HINT =
  'Rolling over keeps the fees on their month’s bill and credits the next one. Waiving takes them off the bill.';

export function DaysOffScreen({ route }: ScreenProps<'DaysOff'>): ReactElement {
  const studio = useStudio();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const { date = today, studentId: initialStudentId = null } = route.params ?? {};
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(daysOffFormSchema),
    defaultValues: {
      scope: initialStudentId ? 'student' : 'studio',
      studentId: initialStudentId,
      from: date,
      to: date,
      outcome: null,
    },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const [scope, studentId, from, to, outcome] = useWatch({
    control,
    name: ['scope', 'studentId', 'from', 'to', 'outcome'],
  });
  const daysOff = useMemo(
    () => toDaysOff({ scope, studentId, from, to }),
    [scope, studentId, from, to],
  );
  const lessons = daysOff && groupDaysOffLessons(studio, daysOff);
  const lessonCount = lessons?.scheduled.length;
  const { minDate, maxDate } = getDateLimits(today);

  function setDate(name: 'from' | 'to', value: CalendarDate): void {
    setValue(name, value, { shouldDirty: true });
    if (name === 'from' && value > to) setValue('to', value, { shouldDirty: true });
  }

  const submitForm = handleSubmit(async () => {
    if (!daysOff || !outcome) return;
    const isSaved = await saveEdits((current) => takeDaysOff(current, daysOff, outcome), {
      message: `${formatCount(lessonCount ?? 0, 'lesson')} cancelled and ${outcome === 'rollover' ? 'rolled over' : 'waived'}.`,
      canUndo: true,
    });
    if (isSaved) leaveForm();
  });

  return (
    <FormScreen
      title="Days off"
      onSave={submitForm}
      isSaving={formState.isSubmitting}
      isSaveDisabled={lessonCount === 0}
    >
      <Card>
        <FormSegmentedField control={control} name="scope" label="For" options={SCOPE_OPTIONS} />
        {scope === 'student' && (
          <Controller
            control={control}
            name="studentId"
            render={({ field: { value, onChange }, fieldState }) => (
              <StudentField
                isActiveOnly
                value={value}
                onChange={onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        )}
        <Columns>
          <DateField
            label="First day"
            value={from}
            minDate={minDate}
            maxDate={maxDate}
            onChange={(value) => setDate('from', value)}
          />
          <DateField
            label="Last day"
            value={to}
            minDate={from}
            maxDate={maxDate}
            error={findDaysOffRangeError({ from, to })}
            onChange={(value) => setDate('to', value)}
          />
        </Columns>
        <FormSegmentedField
          control={control}
          name="outcome"
          label="Fees"
          hint={OUTCOME_HINT}
          options={OUTCOME_OPTIONS}
        />
      </Card>
      {daysOff && <DaysOffPreview studio={studio} daysOff={daysOff} outcome={outcome} />}
      {!!lessons?.cancelled.length && (
        <RestoreLessonsButton cancelledLessons={lessons.cancelled} onRestored={() => leaveForm()} />
      )}
    </FormScreen>
  );
}
