import * as z from 'zod/mini';
import { createRequiredTextSchema, emailSchema, idSchema, MAX_LENGTH } from '../records/fields';
import { toSingleLine } from '../singleLine';
import { defineCallable } from './callable';
import { issuedJoinCodeSchema } from './families';

/** The HTTP function that serves the enrollment form at `{functionUrl}/{token}`. */
export const ENROLLMENT_FUNCTION_NAME = 'enroll';

export const ENROLLMENT_CLOSED_MESSAGE =
  'This link isn’t taking requests right now. Ask the teacher about lessons.';

/** `functionUrl` is the public URL of `ENROLLMENT_FUNCTION_NAME`. */
export function buildEnrollmentUrl(functionUrl: string, token: string): string {
  return `${functionUrl}/${token}`;
}

const singleLineSchema = z.string().check(z.overwrite(toSingleLine));

/** The fields of the enrollment form, in the app and on the web. */
export const enrollmentFormSchema = z.object({
  studentName: z.pipe(
    singleLineSchema,
    createRequiredTextSchema(MAX_LENGTH.name, 'Type the student’s name.'),
  ),
  instrument: z.pipe(
    singleLineSchema,
    createRequiredTextSchema(MAX_LENGTH.instrument, 'Type what they want to learn.'),
  ),
  parentName: z.pipe(
    singleLineSchema,
    createRequiredTextSchema(MAX_LENGTH.name, 'Type your name.'),
  ),
  parentEmail: z.pipe(singleLineSchema.check(z.minLength(1, 'Type your email.')), emailSchema),
});

const invitationSchema = z.extend(issuedJoinCodeSchema, { isEmailSent: z.boolean() });

export type EnrollmentForm = z.infer<typeof enrollmentFormSchema>;
export type EnrollmentInvitation = z.infer<typeof invitationSchema>;

/** Turns the studio's link on (paid plan) or off (any plan). The token never changes. */
export const setEnrollmentLinkCallable = defineCallable({
  name: 'setEnrollmentLink',
  requestSchema: z.object({ enabled: z.boolean() }),
  responseSchema: z.object({ token: idSchema, enabled: z.boolean() }),
});

/** Public. Responds with null if the link is unknown or off, or if the studio's plan has ended. */
export const getEnrollmentStudioCallable = defineCallable({
  name: 'getEnrollmentStudio',
  requestSchema: z.object({ token: z.string() }),
  responseSchema: z.nullable(z.object({ studioName: z.string() })),
});

/** Public. Creates a pending request. A link accepts 10 requests an hour. */
export const submitEnrollmentCallable = defineCallable({
  name: 'submitEnrollment',
  requestSchema: z.extend(enrollmentFormSchema, { token: z.string() }),
  responseSchema: z.object({ studioName: z.string() }),
});

/**
 * Emails the request's parent a code for `studentId` that needs no second approval, and erases the
 * request's personal data. Requires a paid plan, and the student must have reached the server.
 * Repeating the call returns the same code and sends no second email.
 */
export const approveEnrollmentCallable = defineCallable({
  name: 'approveEnrollment',
  requestSchema: z.object({ requestId: idSchema, studentId: idSchema }),
  responseSchema: invitationSchema,
});

/** Rejects a pending request and erases its personal data, on any plan. */
export const rejectEnrollmentCallable = defineCallable({
  name: 'rejectEnrollment',
  requestSchema: z.object({ requestId: idSchema }),
  responseSchema: z.null(),
});
