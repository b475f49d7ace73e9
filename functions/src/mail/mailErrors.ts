import type { NodemailerError } from 'nodemailer';

const SETUP_ERROR_CODES = ['EDNS', 'ETLS', 'EAUTH'];
const SETUP_TIMEOUT_TYPES = ['CONNECT_TIMEOUT', 'GREETING_TIMEOUT', 'UPGRADE_TIMEOUT'];
const MIN_REFUSAL_RESPONSE_CODE = 400;

/** Returns whether `error`, from `sendMessage`, is a permanent rejection of the recipient. */
export function isRecipientRejected(error: unknown): boolean {
  const { command, permanent } = error as NodemailerError;
  return command === 'RCPT TO' && permanent === true;
}

/**
 * Returns whether `error`, from `sendMessage`, proves that the server did not accept the message:
 * it refused, or no session began. A session that drops or times out may have delivered it.
 */
export function isCertainlyUndelivered(error: unknown): boolean {
  const { responseCode = 0, syscall, code = '', timeoutType = '' } = error as NodemailerError;
  return (
    responseCode >= MIN_REFUSAL_RESPONSE_CODE ||
    syscall === 'connect' ||
    SETUP_ERROR_CODES.includes(code) ||
    SETUP_TIMEOUT_TYPES.includes(timeoutType)
  );
}
