import { formatJoinCode, JOIN_CODE_VALID_DAYS } from '../../../domain/families/joinCode';
import { escapeHtml } from '../../../domain/html';
import { PAPER_COLORS as COLORS } from '../../../domain/paper';
import type { EnrollmentRequest } from '../../../domain/records/family';
import type { Teacher } from '../../../domain/records/teacher';
import type { MailMessage } from '../mail/mailer';

/** The request supplies only the recipient, so the public form cannot put text into an email. */
export function buildInvitationEmail(
  { studioName, contactEmail }: Teacher,
  request: EnrollmentRequest,
  code: string,
): MailMessage {
  const subject = `Welcome to ${studioName}`;
  const instructions = `Your request for lessons was approved. To see lessons, homework and invoices, open the Ledgerline app, choose “Join with code” and enter:`;
  const validity = `The code works once and lasts ${JOIN_CODE_VALID_DAYS} days. If you didn’t ask for lessons, you can ignore this email.`;
  return {
    id: `enrollment.${request.id}`,
    senderName: studioName,
    to: request.parentEmail,
    replyTo: contactEmail,
    subject,
    text: [subject, instructions, formatJoinCode(code), validity].join('\n\n'),
    html: `<div style="max-width:480px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif;color:${COLORS.text};background:${COLORS.paper}">
<h1 style="margin:0;font-size:24px;line-height:1.25">${escapeHtml(subject)}</h1>
<p>${instructions}</p>
<p style="padding:20px 8px;border-radius:12px;background:${COLORS.backdrop};color:${COLORS.accent};font-size:28px;font-weight:700;letter-spacing:4px;text-align:center">${formatJoinCode(code)}</p>
<p style="font-size:14px;color:${COLORS.secondaryText}">${validity}</p>
</div>`,
    attachments: [],
  };
}
