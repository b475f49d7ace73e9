import { waitFor } from '@testing-library/react-native';
import { FREE_STUDENT_LIMIT } from '../../domain/studio/plan';
import type { Studio } from '../../domain/studio/studio';
import { buildStudio } from '../../domain/studio/studioIndex';
import { TestStudio } from '../builders/testStudio';
import type { MemoryBackend } from '../fakes/memoryBackend';
import { typeText } from './drivers';

export const UPGRADE_PROMPT = 'Upgrade to add more students';

/** A free studio with "Student1 Chen" to "Student5 Chen", whose lessons are on Mondays. */
export function createFullStudio() {
  const studio = new TestStudio();
  for (let number = 1; number <= FREE_STUDENT_LIMIT; number += 1) {
    studio.addStudent({
      id: `student${number}`,
      firstName: `Student${number}`,
      slots: [{ weekday: 1, startTime: `1${number}:00` as '11:00', lengthMin: 30, location: null }],
    });
  }
  return studio;
}

/** Fills the required fields of the student form. */
export async function fillStudentForm(firstName = 'Sam') {
  await typeText('First name', firstName);
  await typeText('Instrument', 'Guitar');
  await typeText('Rate per lesson', '40');
}

export function getServerStudio(backend: MemoryBackend) {
  return buildStudio(backend.listRecords('teacher'));
}

/** Waits until `assertStudio` passes for the studio that the server holds. */
export function waitForServer(backend: MemoryBackend, assertStudio: (studio: Studio) => void) {
  return waitFor(() => assertStudio(getServerStudio(backend)));
}
