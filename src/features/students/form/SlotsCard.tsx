import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_OPEN_SLOT_COUNT } from '../../../../domain/edits/studentCommands';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { Button, Card, Text } from '../../../components/ui';
import { useToday } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useStudioActions } from '../../../store/studioHooks';
import { spacing } from '../../../theme';
import { getAddedSlotValues } from './formValues';
import { SlotFields } from './SlotFields';
import { SlotNotices } from './SlotNotices';
import type { StudentForm } from './useStudentForm';

interface SlotsCardProps {
  form: StudentForm;
  /** Absent for a new student. */
  records?: StudentRecords;
  /** Follows the last slot. */
  children: ReactNode;
}

export function SlotsCard({ form, records, children }: SlotsCardProps): ReactElement {
  const { control, getValues } = form;
  const { createId } = useServices();
  const { getStudio } = useStudioActions();
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ control, name: 'slots' });

  function addSlot(): void {
    const values = getAddedSlotValues(getStudio(), getValues('slots'), createId(), today);
    append(values, { shouldFocus: false });
  }

  return (
    <Card
      title="Weekly lessons"
      action={fields.length === 1 ? { label: 'Remove', onPress: () => remove(0) } : undefined}
    >
      {fields.length === 0 && (
        <Text variant="small" tone="secondary">
          No weekly lesson. You can add single lessons from the student’s card.
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <SlotFields
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        >
          <SlotNotices control={control} index={index} records={records} />
        </SlotFields>
      ))}
      {children}
      {fields.length < MAX_OPEN_SLOT_COUNT && (
        <Button
          label={fields.length === 0 ? 'Add a weekly lesson' : 'Add another weekly lesson'}
          icon="add"
          variant="plain"
          size="small"
          onPress={addSlot}
          style={styles.addButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
