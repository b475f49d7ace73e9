import type { ChildProcess } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';
import { PORTS } from '../../dev/emulators';
import { ROOT_DIRECTORY } from './paths';
import { isPortListening, requireFreePorts } from './ports';
import { startProcess, waitUntilReady } from './processes';

/** Serves the dev entry on the LAN. Expo takes over the terminal and prints the QR code. */
export async function startDevMetro(): Promise<ChildProcess> {
  const port = PORTS.dev.metro;
  const metro = startProcess('expo', ['start', 'dev', `--port=${port}`]);
  await waitUntilReady(metro, () => isPortListening(port), 'Metro did not start.');
  return metro;
}

/** Serves the dev entry on loopback, connected to the test emulators. */
export async function startTestMetro(): Promise<ChildProcess> {
  const port = PORTS.test.metro;
  await requireFreePorts({ Metro: port });
  const logFileName = 'metro-test.log';
  const logDescriptor = openSync(path.join(ROOT_DIRECTORY, logFileName), 'w');
  const metro = startProcess('expo', ['start', 'dev', '--localhost', `--port=${port}`], {
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: { EXPO_PUBLIC_EMULATOR_PROFILE: 'test', NODE_OPTIONS: '--dns-result-order=ipv4first' },
  });
  await waitUntilReady(
    metro,
    () => isPortListening(port),
    `Metro did not start. See ${logFileName}.`,
  );
  return metro;
}
