import * as z from 'zod/mini';
import { idSchema } from '../records/fields';
import { defineCallable } from './callable';

/** Sets `readAt` on the thread's messages that are addressed to the caller, on any plan. */
export const markThreadReadCallable = defineCallable({
  name: 'markThreadRead',
  requestSchema: z.object({ teacherId: idSchema, familyId: idSchema }),
  responseSchema: z.null(),
});
