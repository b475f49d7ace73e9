import type { ReactElement } from 'react';
import { restoreOccurrence } from '../../../../domain/edits/lessonCommands';
import { formatCount } from '../../../../domain/formatters';
import { sumBy } from '../../../../domain/lists';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { Button, useConfirm } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';
import { useFormatters } from '../../../store/environmentHooks';

interface RestoreLessonsButtonProps {
  cancelledLessons: readonly Lesson[];
  onRestored(): void;
}

/** Reverts days off after their Undo toast has been dismissed. */
export function RestoreLessonsButton({
  cancelledLessons,
  onRestored,
}: RestoreLessonsButtonProps): ReactElement {
  const { formatAmount } = useFormatters();
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();
  const countText = formatCount(cancelledLessons.length, 'cancelled lesson');

  async function restoreLessons(): Promise<void> {
    const feeText = formatAmount(sumBy(cancelledLessons, ({ originalFee }) => originalFee));
    const isConfirmed = await confirm({
      title: `Restore ${countText}?`,
      message: `The ${feeText} in fees is billed as usual, with nothing waived or rolled over.`,
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;
    const isSaved = await saveEdits(() => cancelledLessons.map(restoreOccurrence), {
      message: `${formatCount(cancelledLessons.length, 'lesson')} restored.`,
      canUndo: true,
    });
    if (isSaved) onRestored();
  }

  return (
    <Button
      variant="tonal"
      icon="undo"
      label={`Restore ${countText}`}
      onPress={() => void restoreLessons()}
    />
  );
}
