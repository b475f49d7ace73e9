import { escapeHtml } from '../html';
import { getPaperSize, PAGE_MARGIN, PAPER_COLORS as COLORS } from '../paper';
import type { PaperSize } from '../paper';
import type { InvoiceDocument } from './document';
import { COLUMN_TITLES, formatInvoiceDocument } from './documentText';
import type { InvoiceText, InvoiceTextRow, LabelledText } from './documentText';

/** Lengths are in rem, so the screen and the page differ only in the root font size. */
const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: 10pt; -webkit-text-size-adjust: 100%; }
body { font-family: Inter, -apple-system, Roboto, 'Noto Sans', sans-serif; line-height: 1.4; color: ${COLORS.text};
  overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
article + article { break-before: page; }
header { display: flex; justify-content: space-between; gap: 2rem; padding-bottom: 1.8rem; border-bottom: 2px solid ${COLORS.accent}; }
h1 { font-size: 1.8rem; font-weight: 600; line-height: 1.25; margin-bottom: 0.4rem; }
.heading { flex: none; text-align: right; }
.heading h1 { color: ${COLORS.accent}; }
.secondary { color: ${COLORS.secondaryText}; }
.label, th { font-size: 0.8rem; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; color: ${COLORS.secondaryText}; }
.facts { display: grid; grid-template-columns: repeat(3, 1fr); gap: 1.2rem 1.6rem; margin: 2rem 0 2.4rem; }
.facts .value { font-size: 1.1rem; margin-top: 0.2rem; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 0.45rem 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${COLORS.divider}; }
th { white-space: nowrap; }
.date { width: 18%; padding-right: 1rem; white-space: nowrap; }
.amount { padding-left: 1rem; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.credit { color: ${COLORS.success}; }
.summary { width: 25rem; max-width: 100%; margin: 1rem 0 0 auto; break-inside: avoid; break-before: avoid; }
.row { display: flex; justify-content: space-between; align-items: baseline; padding: 0.4rem 0; }
.total { font-size: 1.1rem; font-weight: 600; }
.due { margin-top: 0.8rem; padding: 1rem 1.4rem 1.2rem; border-radius: 0.8rem; color: ${COLORS.accent}; background: ${COLORS.accentFill}; }
.due.settled { color: ${COLORS.success}; background: ${COLORS.successFill}; }
.due .row { padding: 0; font-size: 1.1rem; font-weight: 600; }
.due .amount { font-size: 1.8rem; }
.instructions { margin-top: 2.4rem; break-inside: avoid; }
.instructions .value { margin-top: 0.4rem; white-space: pre-line; }
@media screen {
  html { font-size: 14px; background: ${COLORS.backdrop}; }
  body { padding: 12px; }
  th, td { padding-top: 0.7rem; padding-bottom: 0.7rem; }
  article { max-width: 720px; margin: 0 auto 12px; padding: 24px 20px; border-radius: 12px; background: ${COLORS.paper};
    box-shadow: 0 0 0 1px ${COLORS.divider}; }
}
@media screen and (prefers-color-scheme: dark) {
  html { background: ${COLORS.darkBackdrop}; }
}
@media screen and (max-width: 520px) {
  h1 { font-size: 1.4rem; }
  header { gap: 1rem; padding-bottom: 1.2rem; }
  .facts { grid-template-columns: repeat(6, 1fr); gap: 0.8rem; margin: 1.2rem 0; }
  .facts > div { grid-column: span 2; }
  .facts > div:nth-child(-n + 2) { grid-column: span 3; }
  .facts .value { font-size: 0.95rem; }
  .summary { width: 100%; }
}`;

/** Lays out `documents`, which share one studio, as one HTML document. Each starts a new page. */
export function renderInvoicesHtml(documents: readonly InvoiceDocument[]): {
  html: string;
  paperSize: PaperSize;
} {
  const locale = documents[0]?.studio.locale ?? 'en';
  const paperSize = getPaperSize(locale);
  const html = `<!DOCTYPE html>
<html lang="${escapeHtml(locale)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${documents.length === 1 ? 'Invoice' : 'Invoices'}</title>
<style>@page { size: ${paperSize}; margin: ${PAGE_MARGIN}pt; }${STYLES}</style>
</head>
<body>${documents.map(formatInvoiceDocument).map(renderInvoice).join('\n')}</body>
</html>`;
  return { html, paperSize };
}

function renderInvoice(text: InvoiceText): string {
  return `<article>
<header>
  <div>
    <h1>${escapeHtml(text.studioName)}</h1>
    ${text.contactLines.map((line) => renderParagraph('secondary', line)).join('')}
  </div>
  <div class="heading">
    <h1>${escapeHtml(text.title)}</h1>
    ${renderParagraph('secondary', text.reference)}
  </div>
</header>
<section class="facts">${[...text.parties, ...text.dates].map(renderFact).join('')}</section>
<table>
  <thead><tr>
    <th class="date">${COLUMN_TITLES.date}</th>
    <th>${COLUMN_TITLES.description}</th>
    <th class="amount">${COLUMN_TITLES.amount}</th>
  </tr></thead>
  <tbody>${text.rows.map(renderTableRow).join('')}</tbody>
</table>
<section class="summary">
  <div class="total">${renderSummaryRow(text.total)}</div>
  <div class="secondary">${text.balanceRows.map(renderSummaryRow).join('')}</div>
  <div class="due${text.isSettled ? ' settled' : ''}">
    ${renderSummaryRow(text.amountDue)}${renderParagraph('note', text.dueNote)}
  </div>
</section>
${text.instructions ? `<section class="instructions">${renderFact(text.instructions)}</section>` : ''}
</article>`;
}

function renderParagraph(className: string, text: string): string {
  return `<p class="${className}">${escapeHtml(text)}</p>`;
}

function renderFact({ label, value }: LabelledText): string {
  return `<div>${renderParagraph('label', label)}${renderParagraph('value', value)}</div>`;
}

function renderTableRow({ date, description, amount, isCredit }: InvoiceTextRow): string {
  return `<tr${isCredit ? ' class="credit"' : ''}>
  <td class="date secondary">${escapeHtml(date)}</td>
  <td>${escapeHtml(description)}</td>
  <td class="amount">${escapeHtml(amount)}</td>
</tr>`;
}

function renderSummaryRow({ label, value }: LabelledText): string {
  return `<div class="row">${renderParagraph('name', label)}${renderParagraph('amount', value)}</div>`;
}
