import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ExportCursor, ExportPage } from '../../../domain/api/account';
import { compareStrings } from '../../../domain/lists';
import type { Caller } from '../shared/createCallable';
import { readUserProfile } from '../shared/readRecords';
import { listExportSources } from './exportSources';

/** A page ends with the record that passes this size, well under the 10 MB response limit. */
const PAGE_BYTE_COUNT = 4_000_000;
const QUERY_DOCUMENT_COUNT = 500;

export async function exportAccountData(
  { cursor }: { cursor: ExportCursor | null },
  { uid, email }: Caller,
): Promise<ExportPage> {
  const profile = await readUserProfile(uid);
  const sources = (await listExportSources(uid, profile))
    .filter(({ key }) => cursor === null || key >= cursor.sourceKey)
    .sort((first, second) => compareStrings(first.key, second.key));
  const sections: ExportPage['sections'] =
    cursor === null ? { account: [{ id: uid, email, ...profile }] } : {};

  let byteCount = 0;
  for (const { key, section, query } of sources) {
    const afterId = key === cursor?.sourceKey ? cursor.afterId : null;
    for await (const document of iterateDocuments(query, afterId)) {
      const record = toExportRecord(document);
      (sections[section] ??= []).push(record);
      byteCount += Buffer.byteLength(JSON.stringify(record));
      if (byteCount >= PAGE_BYTE_COUNT) {
        return { sections, nextCursor: { sourceKey: key, afterId: document.id } };
      }
    }
  }
  return { sections, nextCursor: null };
}

/** Yields the documents of `query` whose id follows `afterId`, in id order. */
async function* iterateDocuments(
  query: Query,
  afterId: string | null,
): AsyncGenerator<QueryDocumentSnapshot> {
  const orderedQuery = query.orderBy(FieldPath.documentId()).limit(QUERY_DOCUMENT_COUNT);
  const { docs } = await (afterId === null ? orderedQuery : orderedQuery.startAfter(afterId)).get();
  yield* docs;
  const lastDocument = docs[QUERY_DOCUMENT_COUNT - 1];
  if (lastDocument) yield* iterateDocuments(query, lastDocument.id);
}

/** Converts Firestore timestamps to epoch milliseconds, like every other timestamp of a record. */
function toExportRecord(document: QueryDocumentSnapshot): Record<string, unknown> {
  const fields = Object.entries(document.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { id: document.id, ...Object.fromEntries(fields) };
}
