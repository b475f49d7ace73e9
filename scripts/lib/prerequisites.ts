import { existsSync } from 'node:fs';
import path from 'node:path';
import { ScriptError } from './script';

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}

export function requireEmulatorPrerequisites(): void {
  if (!findExecutable(['java'])) {
    throw new ScriptError('java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!findExecutable(['firebase'])) {
    throw new ScriptError('firebase is not on PATH. Run: npm install -g firebase-tools@14.27.0');
  }
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!chromiumPath) {
    throw new ScriptError('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}
