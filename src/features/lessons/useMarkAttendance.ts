import { markAttendance } from '../../../domain/edits/lessonCommands';
import type { Attendance } from '../../../domain/edits/lessonCommands';
import type { Lesson } from '../../../domain/schedule/lessons';
import { useSaveEdits } from '../../components/useSaveEdits';
import { useFormatters } from '../../store/environmentHooks';

/** Returns a function that saves attendance and reports it in a toast with Undo. */
export function useMarkAttendance(): (lesson: Lesson, status: Attendance) => Promise<boolean> {
  const { formatAmount } = useFormatters();
  const saveEdits = useSaveEdits();

  function formatMessage({ firstName, fee }: Lesson, status: Attendance): string {
    if (status === 'scheduled') return 'Attendance cleared.';
    const feeText =
      status === 'absent' && fee > 0 ? ` The ${formatAmount(fee)} fee is still billed.` : '';
    return `${firstName} marked ${status}.${feeText}`;
  }

  return (lesson, status) =>
    saveEdits(() => markAttendance(lesson, status), {
      message: formatMessage(lesson, status),
      canUndo: true,
    });
}
