import type { ReactElement } from 'react';
import type { RecordWrite } from '../../../../domain/edits/edit';
import { updateStudentFromEntry } from '../../../../domain/students/studentEntry';
import type { StudentRecords } from '../../../../domain/studio/studio';
import { EffectsBanner } from '../../../components/EffectsBanner';
import { useNow } from '../../../store/environmentHooks';
import type { StudentControl } from './formSchema';
import { useTuitionEntry } from './useStudentForm';

interface ChangeEffectsProps {
  control: StudentControl;
  records: StudentRecords;
  /** The banner renders only while the form changes a record of this collection. */
  collection: RecordWrite['collection'];
}

/** States the combined effect of the form's changes on the monthly totals. */
export function ChangeEffects({
  control,
  records,
  collection,
}: ChangeEffectsProps): ReactElement | null {
  const now = useNow();
  const entry = useTuitionEntry(control);
  const edit = entry && updateStudentFromEntry(records, records, entry, now);
  if (!edit?.writes.some((write) => write.collection === collection)) return null;
  return <EffectsBanner studentId={records.student.id} edit={edit} maxMonthCount={2} />;
}
