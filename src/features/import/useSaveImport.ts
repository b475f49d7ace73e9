import { useState } from 'react';
import { importStudents } from '../../../domain/csv/import/importCommands';
import type { ImportPreview } from '../../../domain/csv/import/preview';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { formatCount } from '../../../domain/formatters';
import { useConfirm } from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';
import { useToday } from '../../store/environmentHooks';
import { useServices } from '../../store/StoresProvider';

export interface ImportResult {
  importId: string;
  billFrom: CalendarDate;
  preview: ImportPreview;
}

interface SaveImport {
  saveImport(preview: ImportPreview, billFrom: CalendarDate): Promise<void>;
  isSaving: boolean;
}

/** Saves a preview's students, after asking if that leaves out students with problems. */
export function useSaveImport(onSaved: (result: ImportResult) => void): SaveImport {
  const { clock, createId } = useServices();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const today = useToday();
  const [importId] = useState(createId);
  const [isSaving, setIsSaving] = useState(false);

  async function saveImport(preview: ImportPreview, billFrom: CalendarDate): Promise<void> {
    const { students, invalidCount } = preview;
    const canSave =
      invalidCount === 0 ||
      (await confirm({
        title: `Leave out ${formatCount(invalidCount, 'student')}?`,
        message:
          'Students with something to fix aren’t imported. You can import this list again later, and nobody is added twice.',
        confirmLabel: `Import the other ${students.length}`,
        cancelLabel: 'Go back and fix',
      }));
    if (!canSave) return;
    setIsSaving(true);
    const context = { importId, billFrom, today, createdAt: clock.getTimestamp() };
    if (await saveEdits(() => importStudents(students, context))) {
      onSaved({ importId, billFrom, preview });
    }
    setIsSaving(false);
  }

  return { saveImport, isSaving };
}
