import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { seedDemoAccounts, type DemoLogin } from '../dev/demo/seedDemo';
import { getAdminEnvironment, PORTS } from '../dev/emulators';
import { getInboxUrl } from '../dev/mail/mailServer';
import { startEmulators } from './lib/emulatorSuite';
import { startDevMetro } from './lib/metro';
import { ROOT_DIRECTORY } from './lib/paths';
import { requireFreePorts } from './lib/ports';
import { waitForExit } from './lib/processes';
import { runScript, ScriptError } from './lib/script';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

function getPersistenceArguments(): string[] {
  const hasExport = existsSync(path.join(DATA_DIRECTORY, 'firebase-export-metadata.json'));
  return [
    `--export-on-exit=${DATA_DIRECTORY}`,
    ...(hasExport ? [`--import=${DATA_DIRECTORY}`] : []),
  ];
}

function describePhoneAccess(): string {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  if (!lanAddress) return 'connect this computer to the phone’s network and start again';
  const url = `exp://${lanAddress}:${PORTS.dev.metro}`;
  // Expo prints its QR code only to a terminal.
  return process.stdout.isTTY
    ? `scan the QR code, or open ${url} in Expo Go`
    : `open ${url} in Expo Go`;
}

function printSummary(logins: DemoLogin[]): void {
  const loginLines = logins.map(
    ({ email, password, description }) => `  ${email.padEnd(22)} ${password}  ${description}`,
  );
  console.log(`
Ledgerline is running. Ctrl-C stops it and saves the data in dev/.data.
  Phone    ${describePhoneAccess()}
  Browser  http://localhost:${PORTS.dev.metro}
  Mail     ${getInboxUrl('dev')}

Test logins
${loginLines.join('\n')}
`);
}

runScript(async () => {
  await requireFreePorts({ Metro: PORTS.dev.metro });
  const emulators = await startEmulators('dev', getPersistenceArguments());
  Object.assign(process.env, getAdminEnvironment('dev'));
  const logins = await seedDemoAccounts();
  const metro = await startDevMetro();
  printSummary(logins);

  // In a terminal Expo reads Ctrl-C as a key press and exits with code 0.
  const exitedProcess = await Promise.race(
    [emulators, metro].map((child) => waitForExit(child).then(() => child)),
  );
  if (exitedProcess === emulators) {
    throw new ScriptError('The Firebase emulators stopped. See emulators-dev.log.');
  }
  if (metro.exitCode) throw new ScriptError(`Metro exited with ${metro.exitCode}.`);
});
