import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { Edit } from '../../../../domain/edits/edit';
import { addStudent } from '../../../../domain/edits/studentCommands';
import type { NewStudent } from '../../../../domain/edits/studentCommands';
import type { StudentPrefill } from '../../../../domain/students/prefill';
import { toNewStudent } from '../../../../domain/students/newStudentEntry';
import type { StudentEntry } from '../../../../domain/students/studentEntry';
import { FREE_STUDENT_LIMIT } from '../../../../domain/studio/plan';
import type { Studio } from '../../../../domain/studio/studio';
import { Banner, FormScreen } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useToday } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useStudentRecords } from '../../../store/studioHooks';
import { useStudentLimit } from '../useStudentLimit';
import { ContactCards } from './ContactCards';
import { SlotsFirstBill } from './FirstBillBanner';
import { getNewValues } from './formValues';
import { NewBillFromField } from './NewBillFromField';
import { ProfileCard } from './ProfileCard';
import { SlotsCard } from './SlotsCard';
import { useStudentForm } from './useStudentForm';

interface NewStudentFormProps {
  prefill?: StudentPrefill;
  /** Defaults to a new UUID. */
  studentId?: string;
  /** Defaults to `addStudent`. */
  buildEdit?(student: NewStudent, studio: Studio): Edit;
  /** Replaces the toast and the navigation that follow a save. */
  onSaved?(): void;
  isSaveDisabled?: boolean;
  /** Precedes the fields. */
  children?: ReactNode;
}

export function NewStudentForm({
  prefill = {},
  studentId,
  buildEdit = addStudent,
  onSaved,
  isSaveDisabled,
  children,
}: NewStudentFormProps): ReactElement {
  const { navigate } = useNavigation();
  const { clock, createId } = useServices();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [id] = useState(() => studentId ?? createId());
  const { isAtLimit, showUpgradePrompt } = useStudentLimit();
  // The saved student counts toward the limit and overlaps the form's slots while the form closes.
  const savedRecords = useStudentRecords(id);
  const isBlocked = isAtLimit && !savedRecords;
  const form = useStudentForm((studio, context) =>
    getNewValues(studio, prefill, createId(), context),
  );

  async function saveStudent(entry: StudentEntry): Promise<void> {
    const student = toNewStudent(entry, { id, createdAt: clock.getTimestamp() }, today);
    const toast = onSaved ? {} : { message: `${entry.firstName} added.`, canUndo: true };
    if (await saveEdits((studio) => buildEdit(student, studio), toast)) {
      (onSaved ?? form.leaveForm)();
    }
  }

  return (
    <FormScreen
      title="New student"
      onSave={isBlocked ? showUpgradePrompt : () => form.submitForm(saveStudent)}
      isSaving={form.isSaving}
      isSaveDisabled={isSaveDisabled}
    >
      {children}
      {isBlocked && !isSaveDisabled && (
        <Banner
          tone="amber"
          icon="lock"
          message={`The free plan is full at ${FREE_STUDENT_LIMIT} students.`}
          action={{ label: 'Upgrade', onPress: () => navigate('Subscription') }}
        />
      )}
      <ProfileCard form={form}>
        <NewBillFromField control={form.control} />
      </ProfileCard>
      <SlotsCard form={form} records={savedRecords}>
        <SlotsFirstBill control={form.control} />
      </SlotsCard>
      <ContactCards form={form} />
    </FormScreen>
  );
}
