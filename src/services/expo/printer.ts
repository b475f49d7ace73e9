import { printAsync, printToFileAsync } from 'expo-print';
import type { FilePrintOptions } from 'expo-print';
import { PAGE_MARGIN } from '../../../domain/paper';
import type { HtmlDocument, Printer } from '../device';
import { consumeTemporaryFile } from './temporaryFile';

/** Page dimensions are in points (1/72 inch). */
const PAGE_SIZES: Record<HtmlDocument['paperSize'], { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const printer: Printer = {
  async printDocument(document) {
    try {
      await printAsync(createPrintOptions(document));
    } catch (error) {
      if (!isDismissal(error)) throw error;
    }
  },
  async renderPdf(document) {
    const { uri } = await printToFileAsync(createPrintOptions(document));
    return consumeTemporaryFile(uri);
  },
};

function createPrintOptions({ html, paperSize }: HtmlDocument): FilePrintOptions {
  return {
    ...PAGE_SIZES[paperSize],
    // Android reads only the `@page` rule and iOS only `margins`.
    html: `${html}<style>@page { margin: ${PAGE_MARGIN}pt; }</style>`,
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
    // Android's WebView otherwise scales the page's text by the system font size.
    textZoom: 100,
  };
}

/** iOS rejects with this code when the user closes the print dialog. */
function isDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
