import { PORTS } from '../../dev/emulators';
import { startEmulators } from './emulatorSuite';
import { startTestMetro } from './metro';
import { isPortListening } from './ports';

/** Starts the loopback emulators and the Metro server that the browser tests load. */
export async function startTestStack(): Promise<void> {
  await startEmulators('test');
  await startTestMetro();
}

export async function isTestStackRunning(): Promise<boolean> {
  return (await isPortListening(PORTS.test.firestore)) && isPortListening(PORTS.test.metro);
}
