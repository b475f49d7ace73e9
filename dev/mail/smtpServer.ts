import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import type { ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../emulators';

/** Every recipient in this domain is rejected permanently. */
export const REJECTED_DOMAIN = 'rejected.example';
/** Each recipient in this domain is deferred on the first attempt and accepted afterwards. */
export const DEFERRED_DOMAIN = 'deferred.example';

export interface ReceivedMessage {
  /** The envelope recipients. */
  recipients: string[];
  mail: ParsedMail;
}

export interface LocalServer {
  port: number;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that delivers only to `onMessage`. Port 0 picks a free port. */
export async function startSmtpServer(
  port: number,
  onMessage: (message: ReceivedMessage) => void,
): Promise<LocalServer> {
  const deferredAddresses = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      if (address.endsWith(`@${REJECTED_DOMAIN}`)) {
        return callback(createSmtpError(550, 'No such mailbox'));
      }
      if (address.endsWith(`@${DEFERRED_DOMAIN}`) && !deferredAddresses.has(address)) {
        deferredAddresses.add(address);
        return callback(createSmtpError(451, 'Try again later'));
      }
      callback();
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        onMessage({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message raises an error event, which would end the process.
  server.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  const listener = server.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}
