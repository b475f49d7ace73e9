import * as z from 'zod/mini';
import { useDeviceValue } from '../../../store/deviceValueHooks';

/** Holds only the fields that differ from the saved lesson. */
const notesDraftSchema = z.partial(z.object({ covered: z.string(), homework: z.string() }));

export type NotesDraft = z.infer<typeof notesDraftSchema>;

/** Returns the lesson's unsaved text, which persists on this device, and its setter. */
export function useNotesDraft(
  occurrenceId: string,
): [NotesDraft | null, (draft: NotesDraft | null) => void] {
  return useDeviceValue(`notesDraft/${occurrenceId}`, notesDraftSchema);
}
