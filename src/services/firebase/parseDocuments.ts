import type { QueryDocumentSnapshot } from 'firebase/firestore';

/** Parses each document and omits those for which `parseDocument` throws, so that one cannot block the rest. */
export function parseDocuments<Value>(
  documents: readonly QueryDocumentSnapshot[],
  parseDocument: (document: QueryDocumentSnapshot) => Value,
): Value[] {
  return documents.flatMap((document) => {
    try {
      return [parseDocument(document)];
    } catch (error) {
      console.warn(`Skipped the malformed document ${document.ref.path}.`, error);
      return [];
    }
  });
}
