import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import type { MailConfig } from './mailConfig';

/** Declares the production SMTP settings, which `firebase deploy` prompts for. */
export function defineMailParams(): MailConfig {
  const host = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
  const port = defineInt('SMTP_PORT', { default: 587, description: '587 (STARTTLS) or 465 (TLS)' });
  const user = defineString('SMTP_USER', { description: 'User name for the SMTP server' });
  const fromAddress = defineString('MAIL_FROM_ADDRESS', { description: 'Sender of invoices' });
  const password = defineSecret('SMTP_PASSWORD');
  return {
    secrets: [password],
    getSettings: () => ({
      host: host.value(),
      port: port.value(),
      fromAddress: fromAddress.value(),
      requiresTls: true,
      credentials: { user: user.value(), password: password.value() },
    }),
  };
}
