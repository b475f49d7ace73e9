import * as z from 'zod/mini';
import { createRequiredTextSchema, idSchema, MAX_LENGTH, timestampSchema } from './fields';

/** Firestore stores `sentAt` and `readAt` as server timestamps; services convert them to milliseconds. */
export const messageSchema = z.object({
  id: idSchema,
  familyId: idSchema,
  senderRole: z.enum(['teacher', 'parent']),
  body: createRequiredTextSchema(MAX_LENGTH.message, 'Type a message.'),
  sentAt: timestampSchema,
  readAt: z.nullable(timestampSchema),
});

export type Message = z.infer<typeof messageSchema>;
