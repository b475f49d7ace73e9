import type { ReactElement } from 'react';
import type { Occurrence } from '../../../domain/schedule/occurrence';
import { NoteBox } from '../../components/ui';
import { usePreviousHomework } from './usePreviousHomework';

interface PreviousHomeworkProps {
  lesson: Occurrence;
  maxLineCount?: number;
  /** Set it unless the box lies in a card. */
  isOnBackground?: boolean;
}

/** Shows the latest homework that was set before `lesson`, if any. */
export function PreviousHomework({
  lesson,
  ...boxProps
}: PreviousHomeworkProps): ReactElement | null {
  const homework = usePreviousHomework(lesson);
  return homework && <NoteBox {...boxProps} notes={[homework]} />;
}
