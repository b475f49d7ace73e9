import { isRolledOver } from '../../../domain/billing/charges';
import { joinDetails } from '../../../domain/formatters';
import type { Lesson } from '../../../domain/schedule/lessons';
import { isExtraLesson } from '../../../domain/schedule/occurrence';
import type { Occurrence } from '../../../domain/schedule/occurrence';
import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme';

const MAX_SHORT_NAME_LENGTH = 20;

export interface LessonAppearance {
  label: string;
  tone: Tone;
  /** Absent while the lesson is still scheduled. */
  icon?: IconName;
}

export const LESSON_APPEARANCES = {
  scheduled: { label: 'Scheduled', tone: 'blue' },
  trial: { label: 'Trial', tone: 'violet' },
  extra: { label: 'Extra', tone: 'blue' },
  attended: { label: 'Attended', tone: 'green', icon: 'check' },
  absent: { label: 'Absent', tone: 'red', icon: 'person-off' },
  rollover: { label: 'Rolled over', tone: 'violet', icon: 'redo' },
  waived: { label: 'Waived', tone: 'neutral', icon: 'money-off' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'event-busy' },
  unscheduled: { label: 'Off the schedule', tone: 'neutral', icon: 'event-busy' },
} as const satisfies Record<string, LessonAppearance>;

/** Describes a lesson by its status, or by its kind while it is still scheduled. */
export function getLessonAppearance(lesson: Occurrence): LessonAppearance {
  if (lesson.status === 'cancelled') {
    if (lesson.originalFee === 0) return LESSON_APPEARANCES.cancelled;
    return LESSON_APPEARANCES[isRolledOver(lesson) ? 'rollover' : 'waived'];
  }
  if (lesson.status !== 'scheduled') return LESSON_APPEARANCES[lesson.status];
  if (lesson.trialId !== null) return LESSON_APPEARANCES.trial;
  return LESSON_APPEARANCES[isExtraLesson(lesson) ? 'extra' : 'scheduled'];
}

/** Returns "Piano · Home studio", and names the kind of a trial or extra lesson. */
export function formatLessonSubject(lesson: Lesson): string {
  if (lesson.trialId !== null) return `${lesson.instrument} trial`;
  if (isExtraLesson(lesson)) return `${lesson.instrument} · Extra lesson`;
  return joinDetails([lesson.instrument, lesson.location]);
}

export function getLessonNoun({ trialId }: Occurrence): 'lesson' | 'trial' {
  return trialId === null ? 'lesson' : 'trial';
}

/** Returns whether the name is too long to share its line with a chip. */
export function hasLongName({ fullName }: Lesson): boolean {
  return fullName.length > MAX_SHORT_NAME_LENGTH;
}
