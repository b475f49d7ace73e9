import { randomUUID } from 'node:crypto';
import { createDemoFamily } from '../../../dev/demo/demoFamily';
import {
  createDemoStudio,
  createEmptyStudio,
  createFreeStudio,
} from '../../../dev/demo/demoStudios';
import { seedFamily, seedStudio, type Login } from '../../../dev/demo/seedStudio';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { RecordLists } from '../../../domain/records/collections';

const STUDIO_FACTORIES = {
  demo: createDemoStudio,
  free: createFreeStudio,
  empty: createEmptyStudio,
};

/** A named studio, or a function that returns custom records. */
export type StudioSeed = keyof typeof STUDIO_FACTORIES | ((today: CalendarDate) => RecordLists);

export interface SeededAccounts {
  teacherId: string;
  teacher: Login;
  /** Has an account only in the `demo` studio; elsewhere the login is unused. */
  parent: Login;
}

export function createLogin(name: string): Login {
  return { email: `${name}.${randomUUID().slice(0, 8)}@example.com`, password: 'ledgerline' };
}

export async function seedAccounts(
  studio: StudioSeed,
  today: CalendarDate,
  nowTimestamp: number,
): Promise<SeededAccounts> {
  const createRecords = typeof studio === 'function' ? studio : STUDIO_FACTORIES[studio];
  const teacher = createLogin('teacher');
  const parent = createLogin('wei.chen');
  const teacherId = await seedStudio(teacher, createRecords(today));
  if (studio === 'demo') await seedFamily(parent, teacherId, createDemoFamily(nowTimestamp));
  return { teacherId, teacher, parent };
}
