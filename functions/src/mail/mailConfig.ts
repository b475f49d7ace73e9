import type { CallableOptions } from 'firebase-functions/https';
import type { MailSettings } from './mailer';

export interface MailConfig {
  /** Called per request, because Firebase params have no value while functions are deployed. */
  getSettings(): MailSettings;
  /** The secrets that `getSettings` reads. A function that sends mail must bind them. */
  secrets: CallableOptions['secrets'];
}
