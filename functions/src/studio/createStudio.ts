import { getFirestore } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';
import type { createStudioCallable } from '../../../domain/api/studio';
import { isTimeZone } from '../../../domain/dates/timeZone';
import { emailSchema } from '../../../domain/records/fields';
import { DEFAULT_TEACHER_SETTINGS } from '../../../domain/records/teacher';
import type { Teacher } from '../../../domain/records/teacher';
import type { UserProfile } from '../../../domain/records/user';
import { requireLiveAccount } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { createForbiddenError, createRefusedError } from '../shared/errors';
import { readRecord, readUserProfile } from '../shared/readRecords';
import { getUserRef } from '../shared/references';
import { setRecord } from '../shared/writeRecords';

type StudioSettings = z.infer<typeof createStudioCallable.requestSchema>;

/** Creates the caller's studio and teacher role in one transaction. An existing studio is left unchanged. */
export async function createStudio(settings: StudioSettings, caller: Caller): Promise<null> {
  assertSupportedRegion(settings);
  await requireLiveAccount(caller);
  await getFirestore().runTransaction(async (transaction) => {
    const [profile, teacher] = await Promise.all([
      readUserProfile(caller.uid, transaction),
      readRecord(caller.uid, 'teachers', caller.uid, transaction),
    ]);
    if (profile?.role === 'parent') {
      throw createForbiddenError('This is a parent’s account. Use another email for your studio.');
    }
    if (!profile) {
      const teacherProfile: UserProfile = { role: 'teacher', memberships: {} };
      transaction.set(getUserRef(caller.uid), teacherProfile);
    }
    if (!teacher) setRecord(transaction, caller.uid, 'teachers', buildTeacher(settings, caller));
  });
  return null;
}

function assertSupportedRegion({ timeZone, currency }: StudioSettings): void {
  if (!isTimeZone(timeZone)) {
    throw createRefusedError('We don’t recognize that time zone. Check your phone’s settings.');
  }
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw createRefusedError('We don’t recognize that currency. Check your phone’s region.');
  }
}

function buildTeacher(settings: StudioSettings, { uid, email }: Caller): Teacher {
  return {
    ...DEFAULT_TEACHER_SETTINGS,
    ...settings,
    id: uid,
    authSubject: uid,
    // Firebase Auth accepts some addresses that `emailSchema` rejects.
    contactEmail: emailSchema.safeParse(email).data ?? null,
    plan: 'free',
    planExpiresAt: null,
    activeStudentIds: [],
    enrollmentLink: null,
  };
}
