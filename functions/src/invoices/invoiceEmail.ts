import { escapeHtml } from '../../../domain/html';
import type { InvoiceDocument } from '../../../domain/invoices/document';
import {
  createInvoiceFileName,
  formatInvoiceDocument,
} from '../../../domain/invoices/documentText';
import type { InvoiceText } from '../../../domain/invoices/documentText';
import { PAPER_COLORS as COLORS } from '../../../domain/paper';
import type { MailMessage } from '../mail/mailer';
import { renderInvoicePdf } from './pdf/renderInvoicePdf';

const REPLY_HINT = 'Questions? Reply to this email to reach your teacher.';

/** The body states what is due and how to pay, so that a parent can pay without opening the PDF. */
export async function buildInvoiceEmail(
  document: InvoiceDocument,
  envelope: Pick<MailMessage, 'id' | 'to' | 'replyTo'>,
): Promise<MailMessage> {
  const text = formatInvoiceDocument(document);
  const { studioName, studentName, monthName } = text;
  const isReissue = (document.issue?.revision ?? 1) > 1;
  const introduction = isReissue
    ? `${studentName}’s invoice for ${monthName} has changed. The attached one replaces it.`
    : `${studentName}’s invoice for ${monthName} is attached.`;
  return {
    ...envelope,
    senderName: studioName,
    subject: `${isReissue ? 'Updated invoice' : 'Invoice'} for ${studentName}, ${monthName}`,
    text: renderPlainText(text, introduction),
    html: renderHtml(text, introduction),
    attachments: [
      {
        filename: createInvoiceFileName([document]),
        contentType: 'application/pdf',
        content: await renderInvoicePdf(document),
      },
    ],
  };
}

function renderPlainText(text: InvoiceText, introduction: string): string {
  const { amountDue, dueNote, instructions, studioName, contactLines } = text;
  return [
    introduction,
    `${amountDue.label}: ${amountDue.value}\n${dueNote}`,
    ...(instructions ? [`${instructions.label}\n${instructions.value}`] : []),
    REPLY_HINT,
    [studioName, ...contactLines].join('\n'),
  ].join('\n\n');
}

/** Mail clients ignore style sheets, so every style is inline. */
function renderHtml(text: InvoiceText, introduction: string): string {
  const { amountDue, instructions } = text;
  const dueColors = text.isSettled
    ? `color:${COLORS.success};background:${COLORS.successFill}`
    : `color:${COLORS.accent};background:${COLORS.accentFill}`;
  const instructionsHtml = instructions
    ? `<p><strong>${instructions.label}</strong><br>${escapeHtml(instructions.value).replace(/\r?\n/g, '<br>')}</p>`
    : '';
  return `<div style="max-width:520px;margin:0 auto;padding:24px;font:16px/1.5 -apple-system,Roboto,Arial,sans-serif;color:${COLORS.text};background:${COLORS.paper}">
<h1 style="margin:0;font-size:22px">${escapeHtml(text.studioName)}</h1>
<p>${escapeHtml(introduction)}</p>
<div style="margin:24px 0;padding:16px 20px;border-radius:12px;${dueColors}">
<div>${amountDue.label}</div>
<div style="font-size:32px;font-weight:600">${escapeHtml(amountDue.value)}</div>
<div>${escapeHtml(text.dueNote)}</div>
</div>
${instructionsHtml}
<p style="font-size:14px;color:${COLORS.secondaryText}">${REPLY_HINT}</p>
</div>`;
}
