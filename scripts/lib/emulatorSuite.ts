import type { ChildProcess } from 'node:child_process';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { PROJECT_ID, type EmulatorProfile } from '../../dev/emulators';
import { MAIL_PORTS } from '../../dev/mail/localMailSettings';
import { startMailServer } from '../../dev/mail/mailServer';
import { getFunctionsBuildOptions } from './functionsBundle';
import { ROOT_DIRECTORY } from './paths';
import { requireFreePorts } from './ports';
import { requireEmulatorPrerequisites } from './prerequisites';
import { startProcess, waitUntilReady } from './processes';
import { addCleanup } from './script';

const READY_MESSAGE = 'All emulators ready';

/** The emulator forks one Node process per concurrent request; this caps that count. */
const MAX_PARALLEL_REQUESTS = 6;

function readEmulatorPorts(configFileName: string): Record<string, number> {
  const config: { emulators: Record<string, { port?: number }> } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, configFileName), 'utf8'),
  );
  return Object.fromEntries(
    Object.entries(config.emulators).flatMap(([name, { port }]) =>
      port === undefined ? [] : [[`${name} emulator`, port]],
    ),
  );
}

async function watchFunctionsBundle(): Promise<void> {
  const bundler = await context(getFunctionsBuildOptions('dev'));
  await bundler.rebuild();
  await bundler.watch();
}

/** Starts the local mail server and the Firebase emulators, and resolves once they accept requests. */
export async function startEmulators(
  profile: EmulatorProfile,
  extraArguments: string[] = [],
): Promise<ChildProcess> {
  const configFileName = `firebase.${profile}.json`;
  requireEmulatorPrerequisites();
  await requireFreePorts({
    ...readEmulatorPorts(configFileName),
    'SMTP server': MAIL_PORTS[profile].smtp,
    inbox: MAIL_PORTS[profile].inbox,
  });
  await startMailServer(profile);
  await watchFunctionsBundle();

  // The CLI locates a running suite by project id in TMPDIR, so each profile needs its own.
  const temporaryDirectory = path.join(tmpdir(), `ledgerline-${profile}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  const logFileName = `emulators-${profile}.log`;
  const logPath = path.join(ROOT_DIRECTORY, logFileName);
  const logDescriptor = openSync(logPath, 'w');

  console.log(`Starting the Firebase emulators (log: ${logFileName})…`);
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configFileName}`,
      ...extraArguments,
    ],
    {
      // A second SIGINT aborts the CLI's data export, so the terminal's Ctrl-C must not reach it.
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        TMPDIR: temporaryDirectory,
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_REQUESTS),
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  addCleanup(async () => console.log('Stopping the Firebase emulators…'));
  await waitUntilReady(
    emulators,
    () => readFileSync(logPath, 'utf8').includes(READY_MESSAGE),
    `The Firebase emulators did not start. See ${logFileName}.`,
  );
  return emulators;
}
