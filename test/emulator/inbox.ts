import { randomUUID } from 'node:crypto';
import type { InboxMessage } from '../../dev/mail/inboxMessage';
import { getInboxUrl } from '../../dev/mail/mailServer';
import { extractPdfLines } from '../builders/pdfText';

/** Test files share one inbox, so each test uses its own addresses. */
export function createRecipient(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

export async function listInboxMessages(recipient: string): Promise<InboxMessage[]> {
  const query = `recipient=${encodeURIComponent(recipient)}`;
  return (await fetch(`${getInboxUrl('test')}/messages?${query}`)).json();
}

/** Returns the text lines of each PDF attached to `message`. */
export function readAttachedPdfs(message: InboxMessage) {
  return Promise.all(
    message.attachments.map(async ({ path }) => {
      const response = await fetch(`${getInboxUrl('test')}${path}`);
      return extractPdfLines(new Uint8Array(await response.arrayBuffer()));
    }),
  );
}
