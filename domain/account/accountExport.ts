import type { ExportCursor, ExportPage } from '../api/account';

/** Fetches every page of `exportAccountData` and returns the text of one JSON file. */
export async function collectAccountExport(
  fetchPage: (cursor: ExportCursor | null) => Promise<ExportPage>,
): Promise<string> {
  const sections: ExportPage['sections'] = {};
  let cursor: ExportCursor | null = null;
  do {
    const page: ExportPage = await fetchPage(cursor);
    for (const [name, records] of Object.entries(page.sections)) {
      sections[name] = (sections[name] ?? []).concat(records);
    }
    cursor = page.nextCursor;
  } while (cursor !== null);
  return JSON.stringify(sections, null, 2);
}
