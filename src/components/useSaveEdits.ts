import { useCallback, useRef } from 'react';
import type { Edit } from '../../domain/edits/edit';
import { CommandError } from '../../domain/result';
import type { Studio } from '../../domain/studio/studio';
import { useStudioActions } from '../store/studioHooks';
import { useToast } from './ui';

export const SAVE_FAILURE_MESSAGE =
  'That couldn’t be saved on this phone. Free some space and try again.';

interface SaveOptions {
  /** Shown in a toast after saving. */
  message?: string;
  /** Adds Undo to that toast. */
  canUndo?: boolean;
}

/**
 * Saves the edits that `buildEdits` makes from the current studio, and resolves to whether they
 * were saved. A failure shows a toast. A call during another call's save, as from a double tap,
 * resolves to false.
 */
type SaveEdits = (
  buildEdits: (studio: Studio) => Edit | readonly Edit[],
  options?: SaveOptions,
) => Promise<boolean>;

export function useSaveEdits(): SaveEdits {
  const { getStudio, saveEdits } = useStudioActions();
  const showToast = useToast();
  const isSaving = useRef(false);

  return useCallback(
    async (buildEdits, { message, canUndo = false } = {}) => {
      function showFailure(error: unknown): void {
        const reason = error instanceof CommandError ? error.message : SAVE_FAILURE_MESSAGE;
        showToast({ message: reason, isError: true });
      }

      if (isSaving.current) return false;
      isSaving.current = true;
      try {
        const { undoEdits } = await saveEdits([buildEdits(getStudio())].flat());
        const undoAction = {
          label: 'Undo',
          onPress: () =>
            saveEdits(undoEdits).then(() => showToast({ message: 'Undone.' }), showFailure),
        };
        if (message) showToast({ message, action: canUndo ? undoAction : undefined });
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      } finally {
        isSaving.current = false;
      }
    },
    [getStudio, saveEdits, showToast],
  );
}
