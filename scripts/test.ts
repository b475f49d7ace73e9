import { availableParallelism } from 'node:os';
import { startEmulators } from './lib/emulatorSuite';
import { startTestMetro } from './lib/metro';
import { getChromiumPath } from './lib/prerequisites';
import { runProcess } from './lib/processes';
import { runScript } from './lib/script';

/** One zone on each side of UTC, so that a date parsed in local time shifts in one of them. */
const DOMAIN_TIME_ZONES = ['Pacific/Auckland', 'America/Los_Angeles'];

/** Half of the cores stay free for the emulators. */
const WORKER_COUNT = Math.max(2, Math.floor(availableParallelism() / 2));

/** Saturates the Firestore emulator, so it runs alone and last. */
const LOAD_TEST_PATTERN = '/test/simulation/emulator';

function runJest(args: string[], env: Record<string, string> = {}): Promise<void> {
  return runProcess('jest', [`--maxWorkers=${WORKER_COUNT}`, ...args], { env });
}

runScript(async () => {
  const CHROMIUM_PATH = getChromiumPath();
  await startEmulators('test');
  await runJest([
    `--testPathPattern=^(?!.*${LOAD_TEST_PATTERN})`,
    '--selectProjects',
    'node',
    'ios',
    'android',
  ]);

  for (const timeZone of DOMAIN_TIME_ZONES) {
    console.log(`\nDomain tests under TZ=${timeZone}`);
    await runJest(['--testPathPattern=/domain/', '--selectProjects', 'node'], { TZ: timeZone });
  }

  await startTestMetro();
  await runJest(['--selectProjects', 'browser'], { CHROMIUM_PATH });
  await runJest([`--testPathPattern=${LOAD_TEST_PATTERN}`]);
});
