import * as z from 'zod/mini';

/** The `details` of a callable's error that has a user-facing message. The app shows no other server text. */
export const userErrorDetailsSchema = z.object({ userMessage: z.string() });

export type UserErrorDetails = z.infer<typeof userErrorDetailsSchema>;
