import { deleteApp, getApps } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { connectAdmin } from '../../dev/demo/seedStudio';
import { MILLISECONDS_PER_DAY } from '../../domain/dates/time';
import type { Teacher } from '../../domain/records/teacher';
import { updateRecord } from '../../functions/src/shared/writeRecords';

const MILLISECONDS_PER_YEAR = 365 * MILLISECONDS_PER_DAY;

/** Returns the emulator's Firestore with the rules bypassed. `functions/src/shared` uses the same instance. */
export function getAdminFirestore() {
  connectAdmin();
  return getFirestore();
}

export function getAdminAuth() {
  connectAdmin();
  return getAuth();
}

export function grantPlan(teacherId: string) {
  return updateTeacher(teacherId, {
    plan: 'pro',
    planExpiresAt: Date.now() + MILLISECONDS_PER_YEAR,
  });
}

export function expirePlan(teacherId: string) {
  return updateTeacher(teacherId, { plan: 'pro', planExpiresAt: Date.now() - 1000 });
}

export async function closeAdmin() {
  await Promise.all(getApps().map(deleteApp));
}

async function updateTeacher(teacherId: string, fields: Partial<Teacher>) {
  const batch = getAdminFirestore().batch();
  updateRecord(batch, teacherId, 'teachers', teacherId, fields);
  await batch.commit();
}
