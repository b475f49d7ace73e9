import { formatJoinCode } from '../families/joinCode';

interface Invitation {
  studioName: string;
  firstName: string;
  code: string;
  /** The code's last day, already formatted. */
  expiryText: string;
}

/** Returns the message that a teacher shares to invite a student's family. */
export function formatInvitation({ studioName, firstName, code, expiryText }: Invitation): string {
  return [
    `Follow ${firstName}’s lessons, homework and invoices at ${studioName} in the Ledgerline app.`,
    `Choose “Join with code” and enter ${formatJoinCode(code)}, or open ledgerline://join/${code}`,
    `The code works once, until ${expiryText}.`,
  ].join('\n\n');
}
