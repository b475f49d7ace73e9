import * as z from 'zod/mini';
import { teacherSchema } from '../records/teacher';
import { defineCallable } from './callable';

const MAX_RECEIPT_LENGTH = 100_000;

/** Verifies a store receipt and extends the teacher's plan. A purchase serves one account. */
export const verifyPurchaseCallable = defineCallable({
  name: 'verifyPurchase',
  requestSchema: z.object({
    receipt: z.string().check(z.minLength(1), z.maxLength(MAX_RECEIPT_LENGTH)),
  }),
  responseSchema: z.pick(teacherSchema, { plan: true, planExpiresAt: true }),
});
