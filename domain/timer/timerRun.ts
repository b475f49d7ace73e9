import * as z from 'zod/mini';
import { MILLISECONDS_PER_MINUTE } from '../dates/time';
import { idSchema, lessonLengthSchema, timestampSchema } from '../records/fields';
import { teacherSettingsSchema } from '../records/teacher';

/** A lesson timer. It holds timestamps only, so it stays correct while the app is not running. */
export const timerRunSchema = z.object({
  occurrenceId: idSchema,
  lengthMin: lessonLengthSchema,
  chimeMin: teacherSettingsSchema.shape.chimeMin,
  endsAt: timestampSchema,
  pausedAt: z.nullable(timestampSchema),
});

export type TimerRun = z.infer<typeof timerRunSchema>;
export type Chime = 'warning' | 'end';

export function startRun(
  settings: Pick<TimerRun, 'occurrenceId' | 'lengthMin' | 'chimeMin'>,
  timestamp: number,
): TimerRun {
  return {
    ...settings,
    endsAt: timestamp + settings.lengthMin * MILLISECONDS_PER_MINUTE,
    pausedAt: null,
  };
}

export function pauseRun(run: TimerRun, timestamp: number): TimerRun {
  return { ...run, pausedAt: run.pausedAt ?? timestamp };
}

export function resumeRun(run: TimerRun, timestamp: number): TimerRun {
  return { ...run, endsAt: timestamp + getRemainingMs(run, timestamp), pausedAt: null };
}

export function getRemainingMs({ endsAt, pausedAt }: TimerRun, timestamp: number): number {
  return Math.max(endsAt - (pausedAt ?? timestamp), 0);
}

/** Lists the chimes that are due after `timestamp`. A paused run has none. */
export function listUpcomingChimes(
  run: TimerRun,
  timestamp: number,
): { chime: Chime; firesAt: number }[] {
  if (run.pausedAt !== null) return [];
  return [
    { chime: 'warning' as const, firesAt: run.endsAt - run.chimeMin * MILLISECONDS_PER_MINUTE },
    { chime: 'end' as const, firesAt: run.endsAt },
  ].filter(({ firesAt }) => firesAt > timestamp);
}

/** Formats `remainingMs` as minutes and seconds, rounded up: "18:42" or "90:00". */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
