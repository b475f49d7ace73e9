import * as z from 'zod/mini';
import { idSchema, monthSchema } from '../records/fields';
import { defineCallable } from './callable';

/** The most students in one call. It bounds the call's duration and paces the app's progress bar. */
export const INVOICE_BATCH_SIZE = 10;

/**
 * - `email`: issues a draft or a changed invoice and emails it.
 * - `manual`: issues it without an email ("Mark as sent").
 * - `copy`: emails a current invoice to an address that has not received this revision.
 */
const deliveryMethodSchema = z.enum(['email', 'manual', 'copy']);

const deliveryOutcomeSchema = z.enum([
  'emailed',
  'markedAsSent',
  // Skipped
  'alreadySent',
  'nothingToBill',
  'noEmail',
  // Failed: the stored invoice is unchanged
  'recipientRejected',
  'mailUnavailable',
  'dailyLimitReached',
  'inProgress',
  'interrupted',
]);

const deliveryResultSchema = z.object({ studentId: idSchema, outcome: deliveryOutcomeSchema });

const sendInvoicesRequestSchema = z.object({
  month: monthSchema,
  studentIds: z.array(idSchema).check(z.minLength(1), z.maxLength(INVOICE_BATCH_SIZE)),
  method: deliveryMethodSchema,
});

export type DeliveryMethod = z.infer<typeof deliveryMethodSchema>;
export type DeliveryOutcome = z.infer<typeof deliveryOutcomeSchema>;
export type DeliveryResult = z.infer<typeof deliveryResultSchema>;
export type SendInvoicesRequest = z.infer<typeof sendInvoicesRequestSchema>;

export const SEND_INVOICES_TIMEOUT_SECONDS = 120;

/** Returns one result per distinct student. Repeating a call issues and emails nothing twice. */
export const sendInvoicesCallable = defineCallable({
  name: 'sendInvoices',
  requestSchema: sendInvoicesRequestSchema,
  responseSchema: z.array(deliveryResultSchema),
  timeoutSeconds: SEND_INVOICES_TIMEOUT_SECONDS,
});
