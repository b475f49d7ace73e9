import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { ENROLLMENT_CLOSED_MESSAGE } from '../../../domain/api/enrollment';
import type { EnrollmentForm } from '../../../domain/api/enrollment';
import { MILLISECONDS_PER_MINUTE } from '../../../domain/dates/time';
import { createRefusedError, createThrottledError } from '../shared/errors';
import { readRateLimit } from '../shared/rateLimit';
import type { RateLimit } from '../shared/rateLimit';
import { setRecord } from '../shared/writeRecords';
import { findEnrollingTeacher } from './enrollmentLinks';

/** A studio has one link, so the teacher's limit is the link's limit. */
const SUBMISSION_LIMIT: RateLimit = {
  name: 'enrollmentRequests',
  maxCount: 10,
  windowMs: 60 * MILLISECONDS_PER_MINUTE,
};

export const THROTTLED_MESSAGE =
  'This studio has had a lot of requests. Please try again in an hour.';

type SubmissionResult =
  { status: 'closed' | 'throttled' } | { status: 'created'; studioName: string };

/** Stores `form` as a pending request if the link `token` is on and within its limit. */
export function createEnrollmentRequest(
  token: string,
  form: EnrollmentForm,
): Promise<SubmissionResult> {
  return getFirestore().runTransaction<SubmissionResult>(async (transaction) => {
    const teacher = await findEnrollingTeacher(token, transaction);
    if (!teacher) return { status: 'closed' };
    const submissions = await readRateLimit(transaction, teacher.id, SUBMISSION_LIMIT);
    if (submissions.isExhausted) return { status: 'throttled' };
    submissions.recordEvent();
    setRecord(transaction, teacher.id, 'enrollmentRequests', {
      ...form,
      id: randomUUID(),
      linkToken: token,
      status: 'pending',
      createdAt: Date.now(),
      isDeleted: false,
    });
    return { status: 'created', studioName: teacher.studioName };
  });
}

export async function submitEnrollment({
  token,
  ...form
}: EnrollmentForm & { token: string }): Promise<{ studioName: string }> {
  const result = await createEnrollmentRequest(token, form);
  switch (result.status) {
    case 'closed':
      throw createRefusedError(ENROLLMENT_CLOSED_MESSAGE);
    case 'throttled':
      throw createThrottledError(THROTTLED_MESSAGE);
    case 'created':
      return { studioName: result.studioName };
  }
}
