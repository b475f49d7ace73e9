import * as z from 'zod/mini';
import { familyStatusSchema } from './family';
import { idSchema } from './fields';

export const membershipSchema = z.object({
  familyId: idSchema,
  studioName: z.string(),
  status: familyStatusSchema,
});

/** `users/{uid}`, written only by the server. */
export const userProfileSchema = z.object({
  role: z.enum(['teacher', 'parent']),
  /** A parent's family in each studio, keyed by the teacher's uid. */
  memberships: z.record(idSchema, membershipSchema),
});

export type Membership = z.infer<typeof membershipSchema>;
export type UserProfile = z.infer<typeof userProfileSchema>;
export type Role = UserProfile['role'];
