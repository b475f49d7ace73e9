import { getFirestore } from 'firebase-admin/firestore';
import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { EnrollmentInvitation } from '../../../domain/api/enrollment';
import { MILLISECONDS_PER_DAY } from '../../../domain/dates/time';
import type { EnrollmentRequest } from '../../../domain/records/family';
import { getJoinCodesRef, issueJoinCode } from '../families/joinCodes';
import { createMailer } from '../mail/mailer';
import type { MailMessage, MailSettings } from '../mail/mailer';
import { requirePaidTeacher, requireTeacher } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { createRefusedError } from '../shared/errors';
import { readRateLimit } from '../shared/rateLimit';
import type { RateLimit } from '../shared/rateLimit';
import { readRecord } from '../shared/readRecords';
import { requireStudent } from '../shared/requireStudent';
import { updateRecord } from '../shared/writeRecords';
import { buildInvitationEmail } from './invitationEmail';

/** A teacher can fill in their own form with any address. Past this limit they share the code. */
const EMAIL_LIMIT: RateLimit = {
  name: 'invitationEmails',
  maxCount: 30,
  windowMs: MILLISECONDS_PER_DAY,
};

interface Approval {
  requestId: string;
  studentId: string;
}

export async function approveEnrollment(
  mailSettings: MailSettings,
  approval: Approval,
  caller: Caller,
): Promise<EnrollmentInvitation> {
  const { invitation, email } = await getFirestore().runTransaction((transaction) =>
    recordApproval(transaction, approval, caller),
  );
  if (email === null || !(await trySendEmail(mailSettings, email))) return invitation;
  await getJoinCodesRef().doc(invitation.code).update({ isEmailSent: true });
  return { ...invitation, isEmailSent: true };
}

export function rejectEnrollment(
  { requestId }: { requestId: string },
  caller: Caller,
): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const teacher = await requireTeacher(caller, transaction);
    const request = await requireRequest(transaction, teacher.id, requestId);
    if (request.status === 'approved') {
      throw createRefusedError('This request has already been approved.');
    }
    closeRequest(transaction, teacher.id, requestId, 'rejected');
    return null;
  });
}

/** Only the transaction that approves the request returns an `email`, so it is sent at most once. */
async function recordApproval(
  transaction: Transaction,
  approval: Approval,
  caller: Caller,
): Promise<{ invitation: EnrollmentInvitation; email: MailMessage | null }> {
  const { requestId, studentId } = approval;
  const teacher = await requirePaidTeacher(caller, transaction);
  const request = await requireRequest(transaction, teacher.id, requestId);
  if (request.status === 'rejected') throw createRefusedError('This request was rejected.');
  if (request.status === 'approved') {
    return { invitation: await readInvitation(transaction, teacher.id, approval), email: null };
  }

  await requireStudent(transaction, teacher.id, studentId);
  const sentEmails = await readRateLimit(transaction, teacher.id, EMAIL_LIMIT);
  const joinCode = issueJoinCode(transaction, {
    teacherId: teacher.id,
    studentId,
    enrollmentRequestId: requestId,
  });
  closeRequest(transaction, teacher.id, requestId, 'approved');
  const invitation = { ...joinCode, isEmailSent: false };
  if (sentEmails.isExhausted) return { invitation, email: null };
  sentEmails.recordEvent();
  return { invitation, email: buildInvitationEmail(teacher, request, joinCode.code) };
}

/** Leaves a tombstone without personal data, since no screen shows or deletes a decided request. */
function closeRequest(
  transaction: Transaction,
  teacherId: string,
  requestId: string,
  status: 'approved' | 'rejected',
): void {
  updateRecord(transaction, teacherId, 'enrollmentRequests', requestId, {
    status,
    parentName: '',
    parentEmail: '',
    studentName: '',
    instrument: '',
    isDeleted: true,
  });
}

async function readInvitation(
  transaction: Transaction,
  teacherId: string,
  { requestId, studentId }: Approval,
): Promise<EnrollmentInvitation> {
  const query = getJoinCodesRef()
    .where('teacherId', '==', teacherId)
    .where('enrollmentRequestId', '==', requestId)
    .where('studentId', '==', studentId);
  const [document] = (await transaction.get(query)).docs;
  if (!document) throw createRefusedError('This request has already been approved.');
  const { expiresAt, isEmailSent } = document.data();
  return { code: document.id, expiresAt, isEmailSent };
}

async function requireRequest(
  transaction: Transaction,
  teacherId: string,
  requestId: string,
): Promise<EnrollmentRequest> {
  const request = await readRecord(teacherId, 'enrollmentRequests', requestId, transaction);
  if (!request) throw createRefusedError('This request is no longer in your studio.');
  return request;
}

/** Returns whether the SMTP server accepted `email`. */
async function trySendEmail(mailSettings: MailSettings, email: MailMessage): Promise<boolean> {
  const mailer = createMailer(mailSettings);
  try {
    await mailer.sendMessage(email);
    return true;
  } catch (error) {
    logError(`Sending message ${email.id} failed.`, error);
    return false;
  } finally {
    mailer.close();
  }
}
