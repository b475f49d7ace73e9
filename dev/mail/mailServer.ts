import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_HOST } from '../emulators';
import type { EmulatorProfile } from '../emulators';
import { toInboxMessage } from './inboxMessage';
import { renderInboxPage } from './inboxPage';
import { MAIL_PORTS } from './localMailSettings';
import { startSmtpServer } from './smtpServer';
import type { ReceivedMessage } from './smtpServer';

interface Resource {
  contentType: string;
  content: string | Buffer;
}

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

export function getInboxUrl(profile: EmulatorProfile): string {
  return `http://${LOOPBACK_HOST}:${MAIL_PORTS[profile].inbox}`;
}

/**
 * Starts the SMTP server and its inbox, which run until the process exits. The inbox serves a page
 * at `/` and JSON at `/messages?recipient=ADDRESS`. The `dev` profile prints each message's URLs.
 */
export async function startMailServer(profile: EmulatorProfile): Promise<void> {
  const messages: ReceivedMessage[] = [];
  const inboxUrl = getInboxUrl(profile);

  await startSmtpServer(MAIL_PORTS[profile].smtp, (message) => {
    const { recipients, path, attachments } = toInboxMessage(message, messages.length);
    messages.push(message);
    if (profile !== 'dev') return;
    console.log(`Mail to ${recipients.join(', ')}: ${inboxUrl}${path}`);
    for (const attachment of attachments) console.log(`  PDF: ${inboxUrl}${attachment.path}`);
  });

  const inboxServer = createServer((request, response) => {
    const resource = findResource(messages, new URL(request.url ?? '/', inboxUrl));
    if (resource) response.writeHead(200, { 'Content-Type': resource.contentType });
    else response.writeHead(404);
    response.end(resource?.content);
  });
  await once(inboxServer.listen(MAIL_PORTS[profile].inbox, LOOPBACK_HOST), 'listening');
}

function findResource(messages: readonly ReceivedMessage[], url: URL): Resource | undefined {
  if (url.pathname === '/') {
    const content = renderInboxPage(messages.map(toInboxMessage));
    return { contentType: HTML_CONTENT_TYPE, content };
  }
  if (url.pathname === '/messages') {
    const recipient = url.searchParams.get('recipient') ?? '';
    const matches = messages
      .map(toInboxMessage)
      .filter(({ recipients }) => recipients.includes(recipient));
    return { contentType: 'application/json', content: JSON.stringify(matches) };
  }
  const [, messageIndex, attachmentIndex] =
    /^\/messages\/(\d+)(?:\/attachments\/(\d+))?$/.exec(url.pathname) ?? [];
  const mail = messages[Number(messageIndex)]?.mail;
  if (attachmentIndex !== undefined) return mail?.attachments[Number(attachmentIndex)];
  return mail && { contentType: HTML_CONTENT_TYPE, content: mail.html || '' };
}
