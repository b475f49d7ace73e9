import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './paths';
import { addCleanup, ScriptError } from './script';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** Keeps the Expo and Firebase CLIs and firebase-admin from contacting the internet. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

interface ProcessOptions extends Omit<SpawnOptions, 'env'> {
  /** Added to the inherited environment. */
  env?: Record<string, string>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (isRunning(child)) await once(child, 'exit');
}

/** Starts a process that receives SIGINT, and is awaited, when the script ends. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
  addCleanup(async () => {
    child.kill('SIGINT');
    await waitForExit(child);
  });
  return child;
}

/** Runs a process to completion and rejects unless it exits with code 0. */
export async function runProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<void> {
  const child = startProcess(command, args, options);
  await waitForExit(child);
  if (child.exitCode !== 0) {
    const status = child.exitCode ?? child.signalCode;
    throw new ScriptError(`"${[command, ...args].join(' ')}" exited with ${status}.`);
  }
}

/** Polls `isReady`; rejects with `failureMessage` if `child` exits or the timeout elapses first. */
export async function waitUntilReady(
  child: ChildProcess,
  isReady: () => boolean | Promise<boolean>,
  failureMessage: string,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady())) {
    if (!isRunning(child) || Date.now() > deadline) throw new ScriptError(failureMessage);
    await sleep(POLL_INTERVAL_MS);
  }
}
