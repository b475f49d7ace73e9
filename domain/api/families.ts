import * as z from 'zod/mini';
import { joinCodeSchema } from '../families/joinCode';
import { idSchema, timestampSchema } from '../records/fields';
import { defineCallable } from './callable';

export const issuedJoinCodeSchema = z.object({ code: z.string(), expiresAt: timestampSchema });

export type IssuedJoinCode = z.infer<typeof issuedJoinCodeSchema>;

const joinRequestKeySchema = z.object({ familyId: idSchema, studentId: idSchema });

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
  responseSchema: z.object({
    teacherId: idSchema,
    studioName: z.string(),
    status: z.enum(['pending', 'approved']),
  }),
});

/**
 * Links a pending student to the family. Requires a paid plan. If the student belongs to another
 * family, `replacedFamilyId` must name that family; `listJoinRequests` reports it.
 */
export const approveJoinRequestCallable = defineCallable({
  name: 'approveJoinRequest',
  requestSchema: z.extend(joinRequestKeySchema, { replacedFamilyId: z.nullable(idSchema) }),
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
