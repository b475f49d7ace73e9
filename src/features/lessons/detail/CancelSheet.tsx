import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CancelOutcome } from '../../../../domain/records/occurrence';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { Button, Sheet } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { createStyles, radii, spacing } from '../../../theme';
import { getLessonNoun } from '../lessonAppearance';
import { CancelOption } from './CancelOption';
import { useCancelLesson } from './useCancelLesson';

const OUTCOMES: readonly CancelOutcome[] = ['rollover', 'waived'];

interface CancelSheetProps {
  lesson: Lesson;
  onMove(): void;
  onClose(): void;
}

/** Cancels `lesson` only once an outcome is chosen. A free lesson has no outcome to choose. */
export function CancelSheet({ lesson, onMove, onClose }: CancelSheetProps): ReactElement {
  const styles = useStyles();
  const { formatAmount } = useFormatters();
  const cancelLesson = useCancelLesson(lesson);
  const noun = getLessonNoun(lesson);
  const hasFee = lesson.originalFee > 0;

  function selectOutcome(outcome: CancelOutcome): void {
    onClose();
    cancelLesson(outcome);
  }

  function moveInstead(): void {
    onClose();
    onMove();
  }

  return (
    <Sheet
      title={`Cancel ${lesson.firstName}’s ${noun}?`}
      message={
        hasFee
          ? `Choose what happens to the ${formatAmount(lesson.originalFee)} fee.`
          : 'It’s free, so no bill changes.'
      }
      onClose={onClose}
    >
      {hasFee ? (
        OUTCOMES.map((outcome) => (
          <View key={outcome} style={styles.option}>
            <CancelOption lesson={lesson} outcome={outcome} onSelect={selectOutcome} />
          </View>
        ))
      ) : (
        <Button
          label={`Cancel this ${noun}`}
          variant="destructive"
          onPress={() => selectOutcome('waived')}
        />
      )}
      <View style={styles.links}>
        <Button label="Move it instead" variant="plain" onPress={moveInstead} />
        <Button label={`Keep ${noun}`} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
  },
}));
