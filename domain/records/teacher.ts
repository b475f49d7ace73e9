import * as z from 'zod/mini';
import {
  createRequiredTextSchema,
  createTextSchema,
  defaultToNull,
  emailSchema,
  idSchema,
  MAX_LENGTH,
  timeSchema,
  timestampSchema,
} from './fields';

export const MAX_INVOICE_DUE_DAYS = 90;

const DUE_DAYS_MESSAGE = `Type a number of days from 0 to ${MAX_INVOICE_DUE_DAYS}.`;

/** The fields of `teachers/{uid}` that the teacher edits. */
export const teacherSettingsSchema = z.object({
  studioName: createRequiredTextSchema(MAX_LENGTH.name, 'Give your studio a name.'),
  currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
  timeZone: createRequiredTextSchema(64, 'Choose a time zone.'),
  /** BCP 47 tag for documents that the server formats. */
  locale: z.string().check(z.regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/)),
  isMorningListEnabled: z.boolean(),
  morningTime: timeSchema,
  preAlertMin: z.nullable(z.literal([10, 15, 30])),
  chimeMin: z.literal([5, 10]),
  contactEmail: z.nullable(emailSchema),
  contactPhone: z.nullable(createTextSchema(MAX_LENGTH.phone)),
  invoiceDueDays: z
    .int(DUE_DAYS_MESSAGE)
    .check(z.gte(0, DUE_DAYS_MESSAGE), z.lte(MAX_INVOICE_DUE_DAYS, DUE_DAYS_MESSAGE)),
  paymentInstructions: createTextSchema(MAX_LENGTH.note),
});

export const teacherSchema = z.extend(teacherSettingsSchema, {
  id: idSchema,
  authSubject: idSchema,
  plan: z.enum(['free', 'pro']),
  planExpiresAt: z.nullable(timestampSchema),
  /** Lets the rules count active students. The app counts `Student.status` instead. */
  activeStudentIds: z.array(idSchema),
  enrollmentLink: defaultToNull(z.object({ token: idSchema, enabled: z.boolean() })),
  /** Present from the start of account deletion. The rules and functions then refuse writes. */
  isDeleting: z.optional(z.literal(true)),
});

export type TeacherSettings = z.infer<typeof teacherSettingsSchema>;
export type Teacher = z.infer<typeof teacherSchema>;

export const DEFAULT_TEACHER_SETTINGS = {
  isMorningListEnabled: true,
  morningTime: '07:30',
  preAlertMin: 15,
  chimeMin: 5,
  contactEmail: null,
  contactPhone: null,
  invoiceDueDays: 14,
  paymentInstructions: '',
} satisfies Partial<TeacherSettings>;
