import { chromium, type Browser } from 'playwright-core';
import { getChromiumPath } from '../../../scripts/lib/prerequisites';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: getChromiumPath(),
    // Playwright's own handler would exit before the emulators have stopped.
    handleSIGINT: false,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--font-render-hinting=none',
    ],
  });
}
