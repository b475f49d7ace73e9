import { useState } from 'react';
import type { ReactElement } from 'react';
import { listLastSlotPatterns, unarchiveStudent } from '../../../../domain/edits/archiveCommands';
import { hasOverlap } from '../../../../domain/students/ownOverlaps';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { EffectsBanner } from '../../../components/EffectsBanner';
import { Banner, Button, Checkbox, Sheet } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { OverlapWarning } from '../OverlapWarning';
import { formatSlot, formatSlotDetails } from '../slotText';

interface UnarchiveSheetProps {
  records: StudentRecords;
  onClose(): void;
}

export function UnarchiveSheet({ records, onClose }: UnarchiveSheetProps): ReactElement {
  const { id, firstName } = records.student;
  const today = useToday();
  const formatters = useFormatters();
  const saveEdits = useSaveEdits();
  const [skippedIndexes, setSkippedIndexes] = useState<readonly number[]>([]);
  const patterns = listLastSlotPatterns(records);
  const chosenPatterns = patterns.filter((_pattern, index) => !skippedIndexes.includes(index));
  const edit = unarchiveStudent(records, chosenPatterns, today);
  const isOverlapping = hasOverlap(chosenPatterns);

  function setIsChosen(index: number, isChosen: boolean): void {
    const otherIndexes = skippedIndexes.filter((skippedIndex) => skippedIndex !== index);
    setSkippedIndexes(isChosen ? otherIndexes : [...otherIndexes, index]);
  }

  function confirmUnarchive(): void {
    onClose();
    saveEdits(() => edit, { message: `${firstName} is active again.`, canUndo: true });
  }

  return (
    <Sheet
      title={`Unarchive ${firstName}?`}
      message={
        patterns.length > 0
          ? 'These weekly lessons restart. Nothing is billed for the time away.'
          : 'There is no weekly lesson to restart. Add one afterwards with Edit.'
      }
      onClose={onClose}
    >
      {patterns.map((pattern, index) => (
        <Checkbox
          key={index}
          label={formatSlot(pattern, formatters)}
          hint={formatSlotDetails(pattern)}
          value={!skippedIndexes.includes(index)}
          onChange={(isChosen) => setIsChosen(index, isChosen)}
        />
      ))}
      {chosenPatterns.map((pattern, index) => (
        <OverlapWarning key={index} pattern={pattern} fromDate={today} studentId={id} />
      ))}
      {isOverlapping ? (
        <Banner tone="red" message="Two of these lessons overlap. Choose one of them." />
      ) : (
        <EffectsBanner studentId={id} edit={edit} maxMonthCount={1} />
      )}
      <Button
        label={chosenPatterns.length > 0 ? 'Restart lessons' : 'Make active'}
        isDisabled={isOverlapping}
        onPress={confirmUnarchive}
      />
      <Button label="Keep archived" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
