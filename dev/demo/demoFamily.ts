import { MILLISECONDS_PER_HOUR } from '../../domain/dates/time';
import type { FamilySeed } from './seedStudio';

/** The Chen family of the demo studio, with a conversation that ends shortly before `timestamp`. */
export function createDemoFamily(timestamp: number): FamilySeed {
  const messages = [
    [
      'parent',
      26,
      'Mia has a school trip at the end of the month. Could she come another day that week?',
    ],
    ['teacher', 25.8, 'Of course. I’ll look for a time and move her lesson.'],
    ['parent', 2, 'Perfect, thank you! Should Leo bring the blue book today?'],
  ] as const;
  return {
    familyId: 'chen-family',
    displayName: 'Chen family',
    studentIds: ['mia-chen', 'leo-chen'],
    messages: messages.map(([senderRole, ageHours, body]) => ({
      senderRole,
      body,
      sentAt: Math.round(timestamp - ageHours * MILLISECONDS_PER_HOUR),
    })),
  };
}
