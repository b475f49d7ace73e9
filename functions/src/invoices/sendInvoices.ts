import * as logger from 'firebase-functions/logger';
import type {
  DeliveryOutcome,
  DeliveryResult,
  SendInvoicesRequest,
} from '../../../domain/api/invoices';
import { getLedgerMonth } from '../../../domain/billing/ledger';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { toLocalDateTime } from '../../../domain/dates/timeZone';
import { findSkipReason } from '../../../domain/invoices/delivery';
import type { SkipReason } from '../../../domain/invoices/delivery';
import { buildIssuedDocument, buildNextRevision } from '../../../domain/invoices/document';
import { getInvoiceStatus, isInvoiceCurrent } from '../../../domain/invoices/status';
import type { Teacher } from '../../../domain/records/teacher';
import type { StudentRecords } from '../../../domain/studio/studio';
import type { Mailer } from '../mail/mailer';
import { isCertainlyUndelivered, isRecipientRejected } from '../mail/mailErrors';
import { requireTeacher } from '../shared/callerChecks';
import type { Caller } from '../shared/createCallable';
import { loadStudentGroup } from '../shared/readRecords';
import { cancelClaim, claimInvoices, completeClaim, releaseClaim } from './claims';
import type { Claim, ClaimRequest } from './claims';
import { buildInvoiceEmail } from './invoiceEmail';

interface SendContext {
  teacher: Teacher;
  replyTo: string | null;
  mailer: Mailer;
  /** Epoch milliseconds. */
  timestamp: number;
  today: CalendarDate;
}

interface DeliveryPlan extends ClaimRequest {
  records: StudentRecords;
}

/**
 * Claims, emails and then stores each invoice. A snapshot is stored only after the SMTP server has
 * accepted its PDF, so a failure leaves the draft or the earlier revision in place.
 */
export async function sendInvoices(
  request: SendInvoicesRequest,
  caller: Caller,
  mailer: Mailer,
  timestamp: number,
): Promise<DeliveryResult[]> {
  const teacher = await requireTeacher(caller);
  const today = toLocalDateTime(timestamp, teacher.timeZone).date;
  const context = {
    teacher,
    replyTo: teacher.contactEmail ?? caller.email,
    mailer,
    timestamp,
    today,
  };

  const studentIds = [...new Set(request.studentIds)];
  const students = await loadStudentGroup(teacher, studentIds);
  const entries = studentIds.map((studentId) => ({
    studentId,
    plan: planDelivery(context, request, students.get(studentId)),
  }));
  const plans = entries.map(({ plan }) => plan).filter((plan) => typeof plan !== 'string');
  const claims = await claimInvoices(teacher.id, plans, timestamp);

  return Promise.all(
    entries.map(async ({ studentId, plan }) => {
      if (typeof plan === 'string') return { studentId, outcome: plan };
      const claim = claims.get(studentId) ?? 'interrupted';
      if (typeof claim === 'string') return { studentId, outcome: claim };
      return { studentId, outcome: await deliverInvoice(context, plan.records, claim) };
    }),
  );
}

function planDelivery(
  { teacher, timestamp, today }: SendContext,
  { month, method }: SendInvoicesRequest,
  records: StudentRecords | undefined,
): DeliveryPlan | SkipReason {
  if (!records) return 'nothingToBill';
  const ledgerMonth = getLedgerMonth(records, month, today);
  const skipReason = findSkipReason({ student: records.student, ledgerMonth }, method);
  if (skipReason) return skipReason;

  const baseInvoice = ledgerMonth.invoice;
  const snapshot =
    baseInvoice && isInvoiceCurrent(getInvoiceStatus(ledgerMonth))
      ? baseInvoice
      : buildNextRevision(teacher, records, month, today);
  const sentTo = method === 'manual' ? null : records.student.parentEmail;
  return { records, baseInvoice, invoice: { ...snapshot, sentAt: timestamp, sentTo } };
}

/** Never rejects, so one student's failure does not affect the others. */
async function deliverInvoice(
  context: SendContext,
  records: StudentRecords,
  claim: Claim,
): Promise<DeliveryOutcome> {
  const { teacher, today, replyTo, mailer } = context;
  const { invoice, messageId } = claim;
  const logFields = { teacherId: teacher.id, invoiceId: invoice.id };
  try {
    if (invoice.sentTo !== null) {
      const document = buildIssuedDocument(teacher, records, invoice, today);
      const email = await buildInvoiceEmail(document, {
        id: messageId,
        to: invoice.sentTo,
        replyTo,
      });
      try {
        await mailer.sendMessage(email);
      } catch (error) {
        logger.warn('The SMTP server did not accept the invoice.', error, logFields);
        if (isCertainlyUndelivered(error)) await cancelClaim(teacher.id, claim);
        else await releaseClaim(teacher.id, claim);
        return isRecipientRejected(error) ? 'recipientRejected' : 'mailUnavailable';
      }
    }
    if (!(await completeClaim(teacher.id, claim))) return 'inProgress';
    return invoice.sentTo === null ? 'markedAsSent' : 'emailed';
  } catch (error) {
    // The lease is left to expire, because the email may have been delivered.
    logger.error('The invoice delivery was interrupted.', error, logFields);
    return 'interrupted';
  }
}
