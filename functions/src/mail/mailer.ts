import { createTransport } from 'nodemailer';

export interface MailSettings {
  host: string;
  port: number;
  /** The sender address of every message. The provider must be authorized to send for it. */
  fromAddress: string;
  requiresTls: boolean;
  credentials: { user: string; password: string } | null;
}

export interface MailMessage {
  /** The part of the Message-ID before "@". Mail clients discard a repeated id. */
  id: string;
  senderName: string;
  to: string;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `message`. */
  sendMessage(message: MailMessage): Promise<void>;
  close(): void;
}

const IMPLICIT_TLS_PORT = 465;
const MAX_CONNECTION_COUNT = 5;
const SMTP_TIMEOUT_MS = 15_000;

/** Creates a connection pool. The caller must call `close`. */
export function createMailer(settings: MailSettings): Mailer {
  const { host, port, fromAddress, requiresTls, credentials } = settings;
  const transport = createTransport({
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    // The server may have accepted a message whose connection dropped, so the pool must not resend it.
    maxRequeues: 0,
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: requiresTls,
    auth: credentials ? { user: credentials.user, pass: credentials.password } : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const senderDomain = fromAddress.slice(fromAddress.lastIndexOf('@') + 1);

  return {
    async sendMessage({ id, senderName, to, replyTo, ...content }) {
      // nodemailer parses a string as an address list, but takes an object as one address.
      await transport.sendMail({
        ...content,
        messageId: `<${id}@${senderDomain}>`,
        from: { name: senderName, address: fromAddress },
        to: { name: '', address: to },
        replyTo: replyTo ? { name: senderName, address: replyTo } : undefined,
      });
    },
    close: () => transport.close(),
  };
}
