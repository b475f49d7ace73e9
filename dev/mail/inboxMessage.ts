import type { ReceivedMessage } from './smtpServer';

/** A received message as the inbox serves it. Paths are relative to the inbox's origin. */
export interface InboxMessage {
  path: string;
  messageId: string;
  recipients: string[];
  senderName: string;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  attachments: { path: string; filename: string; contentType: string }[];
}

export function toInboxMessage({ recipients, mail }: ReceivedMessage, index: number): InboxMessage {
  const path = `/messages/${index}`;
  return {
    path,
    messageId: mail.messageId ?? '',
    recipients,
    senderName: mail.from?.value[0]?.name ?? '',
    replyTo: mail.replyTo?.value[0]?.address ?? null,
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    attachments: mail.attachments.map(({ filename = '', contentType }, attachmentIndex) => ({
      path: `${path}/attachments/${attachmentIndex}`,
      filename,
      contentType,
    })),
  };
}
