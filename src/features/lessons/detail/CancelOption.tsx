import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { describeCancellation } from '../../../../domain/billing/cancellation';
import type { CancelOutcome } from '../../../../domain/records/occurrence';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { IconBadge, ListRow } from '../../../components/ui';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useStudentRecords } from '../../../store/studioHooks';
import { LESSON_APPEARANCES } from '../lessonAppearance';

const OPTIONS = {
  rollover: { title: 'Roll fee over', tone: 'violet' },
  waived: { title: 'Waive', tone: 'green' },
} as const;

interface CancelOptionProps {
  lesson: Lesson;
  outcome: CancelOutcome;
  onSelect(outcome: CancelOutcome): void;
}

/** Offers one outcome for the fee, with its effect on the monthly totals. */
export function CancelOption({ lesson, outcome, onSelect }: CancelOptionProps): ReactElement {
  const records = useStudentRecords(lesson.studentId);
  const today = useToday();
  const formatters = useFormatters();
  const sentences = useMemo(
    () => (records ? describeCancellation(records, lesson, outcome, today, formatters) : []),
    [records, lesson, outcome, today, formatters],
  );
  const option = OPTIONS[outcome];
  const isCancelled = lesson.status === 'cancelled';
  const title = isCancelled ? `${option.title} instead` : option.title;

  return (
    <ListRow
      title={title}
      titleTone={isCancelled ? 'blue' : 'default'}
      subtitle={sentences.join('\n')}
      accessibilityLabel={`${title}, ${sentences.join(' ')}`}
      leading={<IconBadge icon={LESSON_APPEARANCES[outcome].icon} tone={option.tone} />}
      hasChevron={false}
      onPress={() => onSelect(outcome)}
    />
  );
}
