import type { InvoiceDocument } from '../../../../domain/invoices/document';
import {
  buildFortyLineDocument,
  buildMarchDocument,
} from '../../../../test/builders/invoiceDocuments';
import { extractPdfLines, extractPdfPages } from '../../../../test/builders/pdfText';
import { splitIntoRuns } from './fonts';
import { renderInvoicePdf } from './renderInvoicePdf';

async function renderText(document: InvoiceDocument) {
  return extractPdfLines(await renderInvoicePdf(document)).join('\n');
}

/** Glyph 0 is the box that a font draws for a character that it lacks. */
function countMissingGlyphs(text: string) {
  return splitIntoRuns(text, '400Regular', 'en-US')
    .flatMap((run) => run.font.layout(run.text).glyphs)
    .filter(({ id }) => id === 0).length;
}

test('prints every part of the invoice', async () => {
  const document = buildMarchDocument(
    { billFrom: '2027-03-29' },
    { contactEmail: 'hello@maple.example', paymentInstructions: 'Zelle: maple\nThank you' },
  );

  expect(extractPdfLines(await renderInvoicePdf(document))).toEqual([
    'Maple Street Music Invoice',
    'hello@maple.example No. 0001',
    'BILLED TO STUDENT MONTH',
    'Wei Chen Mia Chen March 2027',
    'ISSUED DUE',
    'Mar 31, 2027 Mar 31, 2027',
    'DATE DESCRIPTION AMOUNT',
    'Mar 30 Piano lesson $40.00',
    'Total $40.00',
    'Amount due $40.00',
    'Please pay by Mar 31, 2027',
    'HOW TO PAY',
    'Zelle: maple',
    'Thank you',
  ]);
});

test('breaks forty lines across numbered pages that repeat the column titles', async () => {
  const pages = extractPdfPages(await renderInvoicePdf(buildFortyLineDocument()));

  expect(pages.map((lines) => lines.at(-1))).toEqual([
    'Maple Street Music · Mia Chen · March 2027 Page 1 of 2',
    'Maple Street Music · Mia Chen · March 2027 Page 2 of 2',
  ]);
  expect(pages[1]?.[0]).toBe('DATE DESCRIPTION AMOUNT');
  expect(pages.flat().filter((line) => line.endsWith('Piano lesson $40.00'))).toHaveLength(38);
  expect(pages[1]).toContain('Total $1,545.00');
});

test('wraps a word that is wider than the page without losing a character', async () => {
  const text = await renderText(buildMarchDocument({}, { paymentInstructions: 'Q'.repeat(1000) }));

  expect(text.match(/Q/g)).toHaveLength(1000);
});

test.each([
  ['en-US', '0 0 612 792'],
  ['de-DE', '0 0 595.28 841.89'],
])('uses the paper size of %s', async (locale, mediaBox) => {
  const pdf = await renderInvoicePdf(buildMarchDocument({}, { locale }));

  expect(pdf.toString('latin1')).toContain(`/MediaBox [${mediaBox}]`);
});

test.each([
  'Zoë Nguyễn',
  'Ольга',
  'Әлия Ғаниқызы',
  'Σοφία',
  '陈伟',
  '陳偉',
  '髙﨑さくら',
  '𠮷田',
  '김민준',
  'Ли 李 Lee',
])('draws the name %s without a missing glyph', async (parentName) => {
  expect(await renderText(buildMarchDocument({ parentName }))).toContain(parentName);
  expect(countMissingGlyphs(parentName)).toBe(0);
});

test('keeps a letter extractable after an earlier document embedded it as an accent base', async () => {
  await renderText(buildMarchDocument({ parentName: 'ŹŴ' }));

  expect(await renderText(buildMarchDocument({ parentName: 'ZW' }))).toContain('ZW');
});

test('keeps markup and a line break in a name as text', async () => {
  const text = await renderText(buildMarchDocument({ firstName: '<b>Tom &\nJo' }));

  expect(text).toContain('<b>Tom & Jo Chen');
});

test('transliterates or omits characters that no font has', async () => {
  const parentName = 'Ani Անի 🎵 ৳';

  expect(await renderText(buildMarchDocument({ parentName }))).toContain('Ani Ani Tk');
  expect(countMissingGlyphs(parentName)).toBe(0);
});

test('marks a letter that has neither a glyph nor a transliteration', async () => {
  expect(await renderText(buildMarchDocument({ parentName: '山𫠠田' }))).toContain('山?田');
});

test('draws styled letters as plain letters', async () => {
  expect(await renderText(buildMarchDocument({ parentName: '𝓦𝓮𝓲 Chen' }))).toContain('Wei Chen');
});

test('draws the sign of every currency', () => {
  const signs = Intl.supportedValuesOf('currency').map((currency) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .format(0)
      .replace(/[\d.\s]/g, ''),
  );

  expect(countMissingGlyphs(signs.join(' '))).toBe(0);
  expect(signs.filter((sign) => !splitIntoRuns(sign, '400Regular', 'en')[0]?.text)).toEqual([]);
});

test('formats dates and amounts in English when the fonts lack the script of the locale', async () => {
  const text = await renderText(buildMarchDocument({}, { locale: 'ar-EG', currency: 'EGP' }));

  expect(text).toContain('March 2027');
  expect(text).toContain('Total EGP 200.00');
});
