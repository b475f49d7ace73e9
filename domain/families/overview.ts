import * as z from 'zod/mini';
import { invoiceDocumentSchema } from '../invoices/document';
import { dateSchema, idSchema, monthSchema, timeSchema } from '../records/fields';
import { teacherSettingsSchema } from '../records/teacher';

const lessonSchema = z.object({
  id: idSchema,
  date: dateSchema,
  startTime: timeSchema,
  lengthMin: z.int(),
  location: z.nullable(z.string()),
  status: z.enum(['scheduled', 'attended', 'absent', 'cancelled']),
  isMoved: z.boolean(),
});

const lessonNoteSchema = z.extend(lessonSchema, { covered: z.string(), homework: z.string() });

const invoiceOverviewSchema = z.object({
  id: idSchema,
  billMonth: monthSchema,
  dueOn: dateSchema,
  /** `needsReissue` means that the lessons changed after the invoice was sent. */
  status: z.enum(['draft', 'sent', 'partial', 'paid', 'needsReissue']),
  /** What is still unpaid of this month. */
  pendingAmount: z.int(),
  document: invoiceDocumentSchema,
});

const childOverviewSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  instrument: z.string(),
  isArchived: z.boolean(),
  /** Positive when the family owes money and negative when it has paid ahead. */
  balance: z.int(),
  /** From today in time order, cancelled lessons included. */
  upcomingLessons: z.array(lessonSchema),
  /** Newest first. */
  notes: z.array(lessonNoteSchema),
  /** Whether `notes` omits older entries. */
  hasEarlierNotes: z.boolean(),
  /** Sent invoices, newest first. */
  invoices: z.array(invoiceOverviewSchema),
});

/** Everything that an approved family sees of one studio. Dates and times are in `timeZone`. */
export const studioOverviewSchema = z.extend(
  z.pick(teacherSettingsSchema, {
    studioName: true,
    currency: true,
    timeZone: true,
    contactEmail: true,
    contactPhone: true,
    paymentInstructions: true,
  }),
  {
    teacherId: idSchema,
    /** False after the plan has ended, when chat is read-only. */
    isPlanPaid: z.boolean(),
    familyId: idSchema,
    familyName: z.string(),
    /** The sum of the children's balances. */
    balance: z.int(),
    children: z.array(childOverviewSchema),
  },
);

export const familyOverviewSchema = z.object({ studios: z.array(studioOverviewSchema) });

export type LessonOverview = z.infer<typeof lessonSchema>;
export type LessonNote = z.infer<typeof lessonNoteSchema>;
export type InvoiceOverview = z.infer<typeof invoiceOverviewSchema>;
export type ChildOverview = z.infer<typeof childOverviewSchema>;
export type StudioOverview = z.infer<typeof studioOverviewSchema>;
export type FamilyOverview = z.infer<typeof familyOverviewSchema>;
