import type { Page } from 'playwright-core';

const IGNORED_MESSAGES = [
  // Chromium and Firestore report every refused or offline request, also one that the app handles.
  /^Failed to load resource/,
  /@firebase\/firestore.*(WebChannelConnection|Could not reach Cloud Firestore)/s,
  // These concern only the browser preview.
  /^props\.pointerEvents is deprecated/,
  /^Blocked aria-hidden on an element because its descendant retained focus/,
  /^"(textS|s)hadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[expo-notifications\] Listening to push token changes/,
];

/** Returns an array that collects the page's uncaught exceptions, console errors and warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  return problems;
}
