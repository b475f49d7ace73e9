import type { ReactElement } from 'react';
import type { Edit } from '../../../../domain/edits/edit';
import { requireRecords } from '../../../../domain/edits/requireRecords';
import { CommandError } from '../../../../domain/result';
import { findOverlapWeek } from '../../../../domain/students/ownOverlaps';
import { updateStudentFromEntry } from '../../../../domain/students/entryChanges';
import type { StudentEntry } from '../../../../domain/students/studentEntry';
import type { StudentRecords, Studio } from '../../../../domain/studio/studio';
import { previewEdits } from '../../../../domain/studio/studioIndex';
import { FormScreen } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters, useNow } from '../../../store/environmentHooks';
import { BillFromCard } from './BillFromCard';
import { ChangeEffects } from './ChangeEffects';
import { ContactCards } from './ContactCards';
import { getEditValues } from './formValues';
import { ProfileCard } from './ProfileCard';
import { RateChangeFields } from './RateChangeFields';
import { SlotsCard } from './SlotsCard';
import { useStudentForm } from './useStudentForm';

/** `records` are the student's records when the form opened. */
export function EditStudentForm({ records }: { records: StudentRecords }): ReactElement {
  const { student } = records;
  const now = useNow();
  const { formatShortDate } = useFormatters();
  const saveEdits = useSaveEdits();
  const form = useStudentForm((_studio, context) => getEditValues(records, context));
  const { control } = form;

  function buildEdits(studio: Studio, entry: StudentEntry): Edit[] {
    const currentRecords = requireRecords(studio, student.id);
    const edit = updateStudentFromEntry(records, currentRecords, entry, now);
    // The form compares the final patterns. They can still overlap until a delayed change applies.
    const overlapWeek =
      edit.writes.some(({ collection }) => collection === 'slots') &&
      findOverlapWeek(previewEdits(currentRecords, [edit]).slots, now.date);
    if (overlapWeek) {
      throw new CommandError(
        `Two of ${student.firstName}’s lessons would overlap in the week of ${formatShortDate(overlapWeek)}. Change a time or the week it applies from.`,
      );
    }
    return edit.writes.length > 0 ? [edit] : [];
  }

  async function saveChanges(entry: StudentEntry): Promise<void> {
    const toast = form.isDirty ? { message: 'Changes saved.', canUndo: true } : {};
    if (await saveEdits((studio) => buildEdits(studio, entry), toast)) form.leaveForm();
  }

  return (
    <FormScreen
      title="Edit student"
      onSave={() => form.submitForm(saveChanges)}
      isSaving={form.isSaving}
    >
      <ProfileCard form={form}>
        <RateChangeFields control={control} student={student} />
        <ChangeEffects control={control} records={records} section="profile" />
      </ProfileCard>
      {student.status === 'active' && (
        <SlotsCard form={form} records={records}>
          <ChangeEffects control={control} records={records} section="slots" />
        </SlotsCard>
      )}
      <BillFromCard control={control} records={records} />
      <ContactCards form={form} />
    </FormScreen>
  );
}
