/** An expected failure, reported as one line without a stack trace. */
export class ScriptError extends Error {}

type Cleanup = () => Promise<void>;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers `cleanup` to run, in reverse order of registration, when the script ends. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Runs the cleanups once and exits with the `exitCode` of the first call. */
async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup();
  process.exit(exitCode);
}

/** Runs `main`, then the registered cleanups, also after an error or a termination signal. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitScript(130));
  }
  main().then(
    () => exitScript(0),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof ScriptError ? error.message : error);
      return exitScript(1);
    },
  );
}

/** Never settles: the signal handler of `runScript` ends the process. */
export function waitForInterrupt(): Promise<never> {
  return new Promise(() => {});
}
