import type { Browser, Page } from 'playwright-core';
import type { Login } from '../../../dev/demo/seedStudio';
import { LOOPBACK_HOST, PORTS } from '../../../dev/emulators';
import type { CalendarDate } from '../../../domain/dates/calendar';
import type { TimeOfDay } from '../../../domain/dates/time';
import { toLocalDateTime, toTimestamp } from '../../../domain/dates/timeZone';
import { collectConsoleProblems } from './consoleProblems';
import { seedAccounts, type SeededAccounts, type StudioSeed } from './seedAccounts';

const APP_URL = `http://${LOOPBACK_HOST}:${PORTS.test.metro}`;
const ACTION_TIMEOUT_MS = 60_000;
/** Covers Metro's first bundle without a cache. */
export const LOAD_TIMEOUT_MS = 240_000;

/** The zone of the generated studios. */
const TIME_ZONE = 'America/Chicago';
/** Between two lessons of the demo studio. */
const DEFAULT_TIME = '15:48';

export const PHONE_SIZES = {
  '360x640': { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  '390x844': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '430x932': { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

export type PhoneSize = keyof typeof PHONE_SIZES;

export interface PhoneOptions {
  /** Default: `demo`. */
  studio?: StudioSeed;
  /** Default: `teacher`. `parent` requires the `demo` studio. */
  session?: 'teacher' | 'parent' | 'signedOut';
  /** The app's clock starts at this time today. */
  time?: TimeOfDay;
  /** Query parameters that the dev entry reads, such as `notifications`. */
  query?: Record<string, string>;
  size?: PhoneSize;
  /** Physical pixels per point. Default: 2. */
  pixelRatio?: number;
}

export interface Phone extends SeededAccounts {
  page: Page;
  today: CalendarDate;
  /** Uncaught exceptions, console errors and console warnings so far. */
  consoleProblems: string[];
  /** Restarts the app, optionally at a deep link's `path`. Storage and the clock carry over. */
  openApp(path?: string): Promise<void>;
  /** Submits the sign-in form and waits until it closes. */
  signIn(login: Login): Promise<void>;
}

async function createPage(browser: Browser, size: PhoneSize, pixelRatio = 2): Promise<Page> {
  const { viewport, insets } = PHONE_SIZES[size];
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Keeps Metro's sockets unconnected, so that saving a file does not refresh a running page.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function loadApp(page: Page, url: URL): Promise<void> {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/index\.(ts\.)?bundle/, { timeout: LOAD_TIMEOUT_MS }),
    page.goto(url.href),
  ]);
  if (!bundleResponse.ok()) {
    throw new Error(`Metro could not bundle the app: ${await bundleResponse.text()}`);
  }
}

async function submitSignIn(page: Page, { email, password }: Login): Promise<void> {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await passwordField.waitFor({ state: 'detached' });
}

/** Seeds a new studio and opens the app in a phone-sized page with its own storage. */
export async function openPhone(browser: Browser, options: PhoneOptions = {}): Promise<Phone> {
  const { studio = 'demo', session = 'teacher', time = DEFAULT_TIME, size = '390x844' } = options;
  const today = toLocalDateTime(Date.now(), TIME_ZONE).date;
  const startTimestamp = toTimestamp({ date: today, time }, TIME_ZONE);
  const clockOffset = startTimestamp - Date.now();
  const page = await createPage(browser, size, options.pixelRatio);
  const consoleProblems = collectConsoleProblems(page);

  function openApp(path = '/'): Promise<void> {
    const url = new URL(path, APP_URL);
    const query = { now: new Date(Date.now() + clockOffset).toISOString(), ...options.query };
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    return loadApp(page, url);
  }

  try {
    const [accounts] = await Promise.all([seedAccounts(studio, today, startTimestamp), openApp()]);
    if (session !== 'signedOut') await submitSignIn(page, accounts[session]);
    const signIn = (login: Login) => submitSignIn(page, login);
    return { ...accounts, page, today, consoleProblems, openApp, signIn };
  } catch (error) {
    await page.context().close();
    throw new Error([`Could not open the app. ${error}`, ...consoleProblems].join('\n'));
  }
}
