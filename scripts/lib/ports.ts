import { connect } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/emulators';
import { ScriptError } from './script';

export function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** Rejects if any port in `portsByService` is in use. */
export async function requireFreePorts(portsByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    if (await isPortListening(port)) {
      throw new ScriptError(`Port ${port} (${service}) is in use. Stop the process that holds it.`);
    }
  }
}
