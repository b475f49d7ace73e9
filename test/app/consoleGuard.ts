import { format } from 'node:util';

/** Store listeners update the app at any time, so its updates cannot all be inside `act`. */
const ACT_WARNING =
  /not wrapped in act|suspended (inside an `act` scope|resource finished loading)/;

let messages: string[] = [];
let expectedPatterns: RegExp[] = [];

/** Allows console errors and warnings that match `pattern` in the current test. */
export function allowConsoleMessage(pattern: RegExp) {
  expectedPatterns.push(pattern);
}

/** Registers hooks that fail each test of the file if it logs an error or a warning. */
export function registerConsoleGuard() {
  beforeEach(() => {
    messages = [];
    expectedPatterns = [ACT_WARNING];
    for (const method of ['error', 'warn'] as const) {
      jest.spyOn(console, method).mockImplementation((...args) => messages.push(format(...args)));
    }
  });

  afterEach(() => {
    const unexpectedMessages = messages.filter(
      (message) => !expectedPatterns.some((pattern) => pattern.test(message)),
    );
    if (unexpectedMessages.length > 0) {
      throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n\n')}`);
    }
  });
}
