import { escapeHtml } from '../../domain/html';
import { PAPER_COLORS as COLORS } from '../../domain/paper';
import type { InboxMessage } from './inboxMessage';
import { DEFERRED_DOMAIN, REJECTED_DOMAIN } from './smtpServer';

export function renderInboxPage(messages: readonly InboxMessage[]): string {
  const items = messages.map(renderMessageItem).reverse().join('');
  return `<!DOCTYPE html>
<meta charset="utf-8">
<meta http-equiv="refresh" content="5">
<title>Ledgerline inbox</title>
<style>
body { max-width: 720px; margin: 32px auto; font: 15px/1.5 system-ui; color: ${COLORS.text}; background: ${COLORS.backdrop}; }
section { margin: 12px 0; padding: 16px 20px; border-radius: 12px; background: ${COLORS.paper}; }
p { margin: 2px 0; color: ${COLORS.secondaryText}; }
a { color: ${COLORS.accent}; }
</style>
<h1>Inbox</h1>
<p>Nothing leaves this computer. To try a failure, use an address at ${REJECTED_DOMAIN} (always
rejected) or ${DEFERRED_DOMAIN} (accepted on the second try).</p>
${items || '<section>No messages yet. Send an invoice from the app.</section>'}`;
}

function renderMessageItem(message: InboxMessage): string {
  const attachmentLinks = message.attachments.map(
    ({ path, filename }) => `<a href="${path}">${escapeHtml(filename)}</a>`,
  );
  return `<section>
<a href="${message.path}"><strong>${escapeHtml(message.subject)}</strong></a>
<p>${escapeHtml(`From ${message.senderName} to ${message.recipients.join(', ')}`)}</p>
<p>${attachmentLinks.join(', ')}</p>
</section>`;
}
