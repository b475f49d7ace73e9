import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { addDays, isCalendarDate } from '../../../domain/dates/calendar';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { toTimestamp } from '../../../domain/dates/timeZone';
import type { Teacher } from '../../../domain/records/teacher';
import { readRecord } from '../shared/readRecords';
import { updateRecord } from '../shared/writeRecords';
import type { Plan } from './verifyPurchase';

const USAGE = `Usage:
  npm run plan -- grant <email> <last-day YYYY-MM-DD>
  npm run plan -- end <email>`;

/** Runs the operator command with the command-line arguments `args` and returns its report. */
export async function runPlanCommand(args: readonly string[]): Promise<string> {
  const [action, email, lastDate] = args;
  if (action === 'grant' && email && isCalendarDate(lastDate)) return grantPlan(email, lastDate);
  if (action === 'end' && email && lastDate === undefined) return endPlan(email);
  throw new Error(USAGE);
}

async function grantPlan(email: string, lastDate: CalendarDate): Promise<string> {
  const teacher = await requireTeacherByEmail(email);
  const planExpiresAt = toTimestamp(
    { date: addDays(lastDate, 1), time: '00:00' },
    teacher.timeZone,
  );
  if (planExpiresAt <= Date.now()) throw new Error(`last-day ${lastDate} is in the past.`);
  await writePlan(teacher.id, { plan: 'pro', planExpiresAt });
  return `${email} has the paid plan through ${lastDate} (${teacher.timeZone}).`;
}

async function endPlan(email: string): Promise<string> {
  const teacher = await requireTeacherByEmail(email);
  await writePlan(teacher.id, { plan: 'free', planExpiresAt: null });
  return `${email} has the free plan.`;
}

async function requireTeacherByEmail(email: string): Promise<Teacher> {
  const { uid } = await getAuth().getUserByEmail(email);
  const teacher = await readRecord(uid, 'teachers', uid);
  if (!teacher) throw new Error(`The account ${email} has no studio.`);
  return teacher;
}

async function writePlan(teacherId: string, plan: Plan): Promise<void> {
  const batch = getFirestore().batch();
  updateRecord(batch, teacherId, 'teachers', teacherId, plan);
  await batch.commit();
}
