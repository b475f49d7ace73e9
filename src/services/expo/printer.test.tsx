import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { HtmlDocument } from '../device';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const DOCUMENT: HtmlDocument = { html: '<h1>Invoice</h1>', paperSize: 'A4' };

function rejectPrintWith(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
] as const)('prints %s at %i by %i points', async (paperSize, width, height) => {
  await printer.printDocument({ ...DOCUMENT, paperSize });

  expect(jest.mocked(printAsync).mock.lastCall?.[0]).toMatchObject({ width, height });
});

test('sets the same margin for both platforms', async () => {
  await printer.printDocument(DOCUMENT);

  expect(jest.mocked(printAsync).mock.lastCall?.[0]).toMatchObject({
    html: '<h1>Invoice</h1><style>@page { margin: 40pt; }</style>',
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('prints at the page’s own text size, whatever the system font size', async () => {
  await printer.printDocument(DOCUMENT);

  expect(jest.mocked(printAsync).mock.lastCall?.[0]).toMatchObject({ textZoom: 100 });
});

test('resolves when the print dialog is dismissed', async () => {
  rejectPrintWith('ERR_PRINT_INCOMPLETE');

  await expect(printer.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  rejectPrintWith('ERR_PRINTING_JOB_FAILED');

  await expect(printer.printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('returns the rendered PDF and deletes its temporary file', async () => {
  const file = new File(Paths.cache, 'rendered.pdf');
  file.write(Uint8Array.of(37, 80, 68, 70));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });

  expect(await printer.renderPdf(DOCUMENT)).toEqual(Uint8Array.of(37, 80, 68, 70));
  expect(file.exists).toBe(false);
});
