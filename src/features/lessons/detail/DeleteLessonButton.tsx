import type { ReactElement } from 'react';
import type { Edit } from '../../../../domain/edits/edit';
import { Button, useGoBack } from '../../../components/ui';
import { useSaveEdits } from '../../../components/useSaveEdits';

interface DeleteLessonButtonProps {
  label: string;
  /** Shown in the toast, with Undo. */
  message: string;
  buildEdit(): Edit;
}

export function DeleteLessonButton({
  label,
  message,
  buildEdit,
}: DeleteLessonButtonProps): ReactElement {
  const goBack = useGoBack();
  const saveEdits = useSaveEdits();

  // The screen closes first, so that it never renders the deleted lesson as missing.
  function deleteLesson(): void {
    goBack();
    saveEdits(buildEdit, { message, canUndo: true });
  }

  return (
    <Button label={label} icon="delete-outline" variant="plainDestructive" onPress={deleteLesson} />
  );
}
