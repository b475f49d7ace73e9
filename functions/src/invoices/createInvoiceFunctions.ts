import { sendInvoicesCallable } from '../../../domain/api/invoices';
import type { MailConfig } from '../mail/mailConfig';
import { createMailer } from '../mail/mailer';
import { createCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';

export function createInvoiceFunctions(mail: MailConfig): CloudFunctions {
  return {
    sendInvoices: createCallable(
      sendInvoicesCallable,
      async (request, caller) => {
        // All functions share one bundle, so a static import would load pdfkit in every cold start.
        const { sendInvoices } = await import('./sendInvoices');
        const mailer = createMailer(mail.getSettings());
        try {
          return await sendInvoices(request, caller, mailer, Date.now());
        } finally {
          mailer.close();
        }
      },
      { secrets: mail.secrets, memory: '1GiB' },
    ),
  };
}
