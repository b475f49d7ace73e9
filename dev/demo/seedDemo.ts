import { getAuth } from 'firebase-admin/auth';
import { toLocalDateTime } from '../../domain/dates/timeZone';
import { createDemoFamily } from './demoFamily';
import { createDemoStudio, createFreeStudio } from './demoStudios';
import { connectAdmin, seedFamily, seedStudio } from './seedStudio';
import type { Login } from './seedStudio';

export interface DemoLogin extends Login {
  description: string;
}

const PASSWORD = 'ledgerline';
const PAID_TEACHER: Login = { email: 'teacher@example.com', password: PASSWORD };
const FREE_TEACHER: Login = { email: 'free@example.com', password: PASSWORD };
const PARENT: Login = { email: 'wei.chen@example.com', password: PASSWORD };

/** Seeds the demo accounts relative to today if the emulators hold no account, and returns their logins. */
export async function seedDemoAccounts(): Promise<DemoLogin[]> {
  connectAdmin();
  const { users } = await getAuth().listUsers(1);
  if (users.length === 0) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const today = toLocalDateTime(Date.now(), timeZone).date;
    const teacherId = await seedStudio(PAID_TEACHER, createDemoStudio(today, { timeZone }));
    await seedFamily(PARENT, teacherId, createDemoFamily(Date.now()));
    await seedStudio(FREE_TEACHER, createFreeStudio(today, { timeZone }));
  }
  return [
    { ...PAID_TEACHER, description: 'Paid studio with 15 students' },
    { ...FREE_TEACHER, description: 'Free studio at its limit' },
    { ...PARENT, description: 'Parent of two students' },
  ];
}
