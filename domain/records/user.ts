import * as z from 'zod/mini';
import { familyStatusSchema } from './family';
import { defaultToNull, idSchema, timestampSchema } from './fields';

const membershipSchema = z.object({
  familyId: idSchema,
  studioName: z.string(),
  status: familyStatusSchema,
  /** The students linked to the family. A change means that the overview is out of date. */
  studentIds: z._default(z.array(idSchema), []),
  /** Children who await approval. An approved family has some after a sibling's code. */
  pendingStudentCount: z._default(z.int(), 0),
  /** When the teacher last rejected a child. Redeeming another code resets it to null. */
  lastRejectedAt: defaultToNull(timestampSchema),
});

/** `users/{uid}`, written only by the server. */
export const userProfileSchema = z.object({
  role: z.enum(['teacher', 'parent']),
  /** A parent's family in each studio, keyed by the teacher's uid. */
  memberships: z.record(idSchema, membershipSchema),
  /** Present from the start of account deletion. */
  isDeleting: z.optional(z.literal(true)),
});

export type Membership = z.infer<typeof membershipSchema>;
export type UserProfile = z.infer<typeof userProfileSchema>;
export type Role = UserProfile['role'];
