import * as z from 'zod/mini';
import { idSchema, isDeletedSchema, timestampSchema } from './fields';

export const familyStatusSchema = z.enum(['pending', 'approved', 'rejected', 'removed']);

export const familySchema = z.object({
  id: idSchema,
  parentUserSubject: z.nullable(idSchema),
  parentEmail: z.nullable(z.string()),
  /** The parent's email until the first approval, then a name such as "Chen family". */
  displayName: z.string(),
  status: familyStatusSchema,
  joinedVia: z.enum(['code', 'link']),
  /** Students whose join code was redeemed and awaits the teacher's approval. */
  pendingStudentIds: z.array(idSchema),
  isDeleted: isDeletedSchema,
});

export const enrollmentRequestSchema = z.object({
  id: idSchema,
  linkToken: idSchema,
  parentName: z.string(),
  parentEmail: z.string(),
  studentName: z.string(),
  instrument: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  createdAt: timestampSchema,
  isDeleted: isDeletedSchema,
});

export type FamilyStatus = z.infer<typeof familyStatusSchema>;
export type Family = z.infer<typeof familySchema>;
export type EnrollmentRequest = z.infer<typeof enrollmentRequestSchema>;
