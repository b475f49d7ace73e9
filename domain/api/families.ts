import * as z from 'zod/mini';
import { joinCodeSchema } from '../families/joinCode';
import { familyOverviewSchema } from '../families/overview';
import { idSchema, timestampSchema } from '../records/fields';
import { defineCallable } from './callable';

export const issuedJoinCodeSchema = z.object({ code: z.string(), expiresAt: timestampSchema });

const redemptionSchema = z.object({
  teacherId: idSchema,
  studioName: z.string(),
  status: z.enum(['pending', 'approved']),
});

const joinRequestKeySchema = z.object({ familyId: idSchema, studentId: idSchema });
const approvalSchema = z.extend(joinRequestKeySchema, { replacedFamilyId: z.nullable(idSchema) });

export type IssuedJoinCode = z.infer<typeof issuedJoinCodeSchema>;
export type JoinCodeRedemption = z.infer<typeof redemptionSchema>;
export type JoinRequestKey = z.infer<typeof joinRequestKeySchema>;
export type JoinRequestApproval = z.infer<typeof approvalSchema>;

/** Creates a single-use code for a student that has reached the server. Requires a paid plan. */
export const createJoinCodeCallable = defineCallable({
  name: 'createJoinCode',
  requestSchema: z.object({ studentId: idSchema }),
  responseSchema: issuedJoinCodeSchema,
});

/**
 * Gives the caller the parent role and a membership in the code's studio. `status` describes the
 * code's student: `approved` for the code of an approved enrollment, otherwise `pending`.
 */
export const redeemJoinCodeCallable = defineCallable({
  name: 'redeemJoinCode',
  requestSchema: z.object({ code: joinCodeSchema }),
  responseSchema: redemptionSchema,
});

/**
 * Links a pending student to the family. Requires a paid plan. If the student belongs to another
 * family, `replacedFamilyId` must name that family; `listJoinRequests` reports it.
 */
export const approveJoinRequestCallable = defineCallable({
  name: 'approveJoinRequest',
  requestSchema: approvalSchema,
  responseSchema: z.null(),
});

/** Rejects a pending student, on any plan. The family keeps its approved students. */
export const rejectJoinRequestCallable = defineCallable({
  name: 'rejectJoinRequest',
  requestSchema: joinRequestKeySchema,
  responseSchema: z.null(),
});

/** Unlinks every student of the family and closes its chat, on any plan. */
export const removeFamilyAccessCallable = defineCallable({
  name: 'removeFamilyAccess',
  requestSchema: z.object({ familyId: idSchema }),
  responseSchema: z.null(),
});

/** Returns the caller's approved studios, on any plan. The list is empty for every other caller. */
export const getFamilyOverviewCallable = defineCallable({
  name: 'getFamilyOverview',
  requestSchema: z.null(),
  responseSchema: familyOverviewSchema,
});
