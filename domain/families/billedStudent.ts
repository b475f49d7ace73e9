import type { RecordWrite } from '../edits/edit';
import type { RecordLookup } from '../edits/invertEdits';

/** The collections that change a family's overview but that a parent may not read. */
const BILLING_COLLECTIONS: readonly RecordWrite['collection'][] = [
  'slots',
  'payments',
  'adjustments',
];

/**
 * Returns the student whose slot, payment or adjustment `writes` changes. An update holds only its
 * changed fields, so `getRecord` supplies the `studentId`; it must return tombstones too.
 */
export function findBilledStudentId(
  writes: readonly RecordWrite[],
  getRecord: RecordLookup,
): string | undefined {
  const write = writes.find(({ collection }) => BILLING_COLLECTIONS.includes(collection));
  const record = write && getRecord(write.collection, write.id);
  return record && 'studentId' in record ? (record.studentId ?? undefined) : undefined;
}
