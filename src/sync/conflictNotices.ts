import type { Edit, RecordWrite } from '../../domain/edits/edit';
import { groupBy } from '../../domain/lists';
import { memoizeByObject } from '../../domain/memoize';
import { getRecordKey } from './queuedEdit';
import type { QueuedEdit } from './queuedEdit';

/** An edit that the server refused, with the refusals that followed from it. */
export interface ConflictNotice {
  id: string;
  /** The description of the first refused edit. */
  description: string;
  /** The refused edits in order. Their writes hold what the teacher typed. */
  edits: readonly Edit[];
}

export const listConflictNotices = memoizeByObject(
  (refusedEdits: readonly QueuedEdit[]): readonly ConflictNotice[] =>
    [...groupBy(refusedEdits, ({ id, noticeId }) => noticeId ?? id)].map(([id, edits]) => ({
      id,
      description: edits[0]?.description ?? '',
      edits: edits.map(({ description, writes }) => ({ description, writes })),
    })),
);

/**
 * Returns `refusedEdits` followed by `newEdits`, each assigned to a notice. An edit joins the
 * notice of the same action, or the notice that wrote one of its records or its student.
 */
export function appendRefusals(
  refusedEdits: readonly QueuedEdit[],
  newEdits: readonly QueuedEdit[],
): QueuedEdit[] {
  const noticeIdsByKey = new Map<string, string>();
  return [...refusedEdits, ...newEdits].map((edit) => {
    const ownKeys = [edit.actionId, ...edit.writes.map(getRecordKey)];
    const noticeId =
      edit.noticeId ??
      [...ownKeys, ...edit.writes.flatMap(listStudentKeys)]
        .map((key) => noticeIdsByKey.get(key))
        .find((id) => id !== undefined) ??
      edit.id;
    for (const key of ownKeys) noticeIdsByKey.set(key, noticeId);
    return edit.noticeId === null ? { ...edit, noticeId } : edit;
  });
}

function listStudentKeys({ fields }: RecordWrite): string[] {
  return 'studentId' in fields && fields.studentId
    ? [getRecordKey({ collection: 'students', id: fields.studentId })]
    : [];
}
