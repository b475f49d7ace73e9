import { useMemo } from 'react';
import type { StudentDraft } from '../../../../domain/csv/import/draft';
import { previewImport } from '../../../../domain/csv/import/preview';
import type { ImportOptions, ImportPreview } from '../../../../domain/csv/import/preview';
import { getRemainingStudentCount } from '../../../../domain/studio/plan';
import { useServices } from '../../../store/StoresProvider';
import { useStudio } from '../../../store/studioHooks';

/** The options that the teacher sets in the preview. */
export type ImportChoices = Omit<ImportOptions, 'remainingStudentCount'>;

/** Follows the roster and the plan, so that upgrading lifts the limit without starting over. */
export function usePreview(drafts: readonly StudentDraft[], choices: ImportChoices): ImportPreview {
  const studio = useStudio();
  const { clock } = useServices();
  return useMemo(() => {
    const remainingStudentCount = getRemainingStudentCount(studio, clock.getTimestamp());
    return previewImport(drafts, studio, { ...choices, remainingStudentCount });
  }, [choices, clock, drafts, studio]);
}
