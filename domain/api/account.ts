import * as z from 'zod/mini';
import { idSchema } from '../records/fields';
import { defineCallable } from './callable';

const exportCursorSchema = z.object({ sourceKey: z.string(), afterId: idSchema });

const exportPageSchema = z.object({
  /** Records by section name. A section can continue on the next page. */
  sections: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
  nextCursor: z.nullable(exportCursorSchema),
});

export type ExportCursor = z.infer<typeof exportCursorSchema>;
export type ExportPage = z.infer<typeof exportPageSchema>;

/** Returns one page of the caller's data, for any role and plan. `collectAccountExport` joins them. */
export const exportAccountDataCallable = defineCallable({
  name: 'exportAccountData',
  requestSchema: z.object({ cursor: z.nullable(exportCursorSchema) }),
  responseSchema: exportPageSchema,
  timeoutSeconds: 120,
});

/**
 * Deletes the caller's data and account, with or without a role. The caller must have entered the
 * password in the last five minutes. An interrupted deletion resumes when the call is repeated.
 */
export const deleteAccountCallable = defineCallable({
  name: 'deleteAccount',
  requestSchema: z.null(),
  responseSchema: z.null(),
  timeoutSeconds: 540,
});
