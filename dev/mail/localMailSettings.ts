import type { MailConfig } from '../../functions/src/mail/mailConfig';
import type { MailSettings } from '../../functions/src/mail/mailer';
import { LOOPBACK_HOST, PORTS } from '../emulators';
import type { EmulatorProfile } from '../emulators';

interface MailPorts {
  smtp: number;
  inbox: number;
}

export const MAIL_PORTS: Record<EmulatorProfile, MailPorts> = {
  dev: { smtp: 2525, inbox: 8025 },
  test: { smtp: 12525, inbox: 18025 },
};

export function getLocalMailSettings(smtpPort: number): MailSettings {
  return {
    host: LOOPBACK_HOST,
    port: smtpPort,
    fromAddress: 'invoices@ledgerline.example',
    requiresTls: false,
    credentials: null,
  };
}

/** Both profiles run one functions bundle, so the Firestore emulator's port selects the server. */
export const LOCAL_MAIL_CONFIG: MailConfig = {
  secrets: [],
  getSettings() {
    const isTestProfile = process.env.FIRESTORE_EMULATOR_HOST?.endsWith(`:${PORTS.test.firestore}`);
    return getLocalMailSettings(MAIL_PORTS[isTestProfile ? 'test' : 'dev'].smtp);
  },
};
