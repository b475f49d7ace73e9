import type { ReactElement, ReactNode } from 'react';
import { preventLineBreaks } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';
import { Card } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { LessonIdentity } from './LessonIdentity';

interface LessonSummaryCardProps {
  lesson: Lesson;
  children?: ReactNode;
}

/** Names the lesson that a form changes. */
export function LessonSummaryCard({ lesson, children }: LessonSummaryCardProps): ReactElement {
  const { formatDayHeading, formatTime } = useFormatters();
  const subtitle = `${formatDayHeading(lesson.actualDate)} · ${preventLineBreaks(formatTime(lesson.startTime))}`;
  return (
    <Card>
      <LessonIdentity lesson={lesson} subtitle={subtitle} />
      {children}
    </Card>
  );
}
