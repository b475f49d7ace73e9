import { summarizeImport, undoImport } from '../../../domain/csv/import/importCommands';
import { formatCount } from '../../../domain/formatters';
import { useConfirm } from '../../components/ui';
import { useSaveEdits } from '../../components/useSaveEdits';

/** Requests confirmation, and resolves to whether the import was undone. */
type UndoImport = (importId: string, studentCount: number) => Promise<boolean>;

export function useUndoImport(): UndoImport {
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();

  return async (importId, studentCount) => {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `This removes ${formatCount(studentCount, 'student')}, with their weekly lessons and opening balances.`,
      confirmLabel: `Remove ${formatCount(studentCount, 'student')}`,
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      saveEdits((studio) => undoImport(summarizeImport(studio, importId)), {
        message: 'Import undone.',
      })
    );
  };
}
