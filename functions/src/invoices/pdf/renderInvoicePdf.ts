import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { InvoiceDocument } from '../../../../domain/invoices/document';
import { formatInvoiceDocument } from '../../../../domain/invoices/documentText';
import type { InvoiceText } from '../../../../domain/invoices/documentText';
import { getPaperSize, getRegion } from '../../../../domain/paper';
import { isTextCovered } from './fonts';
import { InvoiceLayout } from './invoiceLayout';
import { Typesetter } from './typesetter';

export function renderInvoicePdf(document: InvoiceDocument): Promise<Buffer> {
  const { locale } = document.studio;
  const text = formatWithCoveredLocale(document);
  const pdf = new PDFDocument({
    size: getPaperSize(locale),
    // The layout breaks pages itself and draws footers inside the page margin.
    margin: 0,
    bufferPages: true,
    info: { Title: `${text.title} ${text.reference}`, Author: text.studioName },
  });
  new InvoiceLayout(pdf, new Typesetter(pdf, locale), text).drawInvoice();
  pdf.end();
  return buffer(pdf);
}

/**
 * Dates and amounts must never be transliterated. If the studio's locale writes them in a script
 * that the fonts lack, such as Thai or Arabic, they use English for the same region.
 */
function formatWithCoveredLocale(document: InvoiceDocument): InvoiceText {
  const text = formatInvoiceDocument(document);
  if (isTextCovered(text.monthName + text.total.value)) return text;
  const locale = `en-${getRegion(document.studio.locale) ?? '001'}`;
  return formatInvoiceDocument({ ...document, studio: { ...document.studio, locale } });
}
