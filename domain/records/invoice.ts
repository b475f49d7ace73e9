import * as z from 'zod/mini';
import { dateSchema, idSchema, monthSchema, timestampSchema } from './fields';

const invoiceLineSchema = z.object({
  kind: z.enum(['lesson', 'rollover', 'adjustment']),
  /** The id of the occurrence or adjustment. */
  sourceId: idSchema,
  /** Null for an adjustment. */
  date: z.nullable(dateSchema),
  /** Non-null for an adjustment. */
  label: z.nullable(z.string()),
  fee: z.int(),
});

/** A credit comes from a rolled-over lesson, or from discounts that exceed `sourceMonth`'s charges. */
const creditSchema = z.object({
  amount: z.int(),
  sourceMonth: monthSchema,
  sourceOccurrenceId: z.nullable(idSchema),
  sourceDate: z.nullable(dateSchema),
});

/** The part of an invoice that decides whether it needs a reissue. */
export const invoiceChargesSchema = z.object({
  lines: z.array(invoiceLineSchema),
  credits: z.array(creditSchema),
  creditsApplied: z.int(),
  total: z.int(),
});

/** The snapshot of a sent invoice, with the id `{studentId}_{billMonth}`. A draft is never stored. */
export const invoiceSchema = z.extend(invoiceChargesSchema, {
  id: idSchema,
  studentId: idSchema,
  billMonth: monthSchema,
  number: z.int(),
  /** Starts at 1 and increases with each reissue. */
  revision: z.int(),
  issuedOn: dateSchema,
  dueOn: dateSchema,
  sentAt: timestampSchema,
  /** Null when the invoice was marked as sent without an email. */
  sentTo: z.nullable(z.string()),
});

export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
export type Credit = z.infer<typeof creditSchema>;
export type InvoiceCharges = z.infer<typeof invoiceChargesSchema>;
export type Invoice = z.infer<typeof invoiceSchema>;
