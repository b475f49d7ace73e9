import type { Page } from 'playwright-core';
import { LOOPBACK_HOST, PORTS } from '../../../dev/emulators';
import { saveLessonNotes } from '../../../domain/edits/lessonCommands';
import { recordPayment } from '../../../domain/edits/paymentCommands';
import { COLLECTION_NAMES } from '../../../domain/records/collections';
import type { QueuedEdit } from '../../../src/sync/queuedEdit';
import { getAccountKeyPrefix, serializeRow } from '../../../src/sync/storageFormat';
import { TestStudio } from '../../builders/testStudio';
import type { Scenario, ScenarioContext } from '../scenario';

const CACHE_TIMEOUT_MS = 20_000;

/** The seeded studios do not have this student, so the rules refuse these edits. */
function buildRefusedEdits(): QueuedEdit[] {
  const studio = new TestStudio()
    .addStudent({ id: 'nora', firstName: 'Nora' })
    .addStudent({ id: 'paul', firstName: 'Paul' });
  const edits = [
    saveLessonNotes(studio.getLesson('2027-03-09', 'nora'), {
      covered: 'Left-hand leaps in the Minuet; sight-reading.',
      homework: 'Bars 1–16 hands together. D major scale.',
    }),
    recordPayment('payment', studio.getRecords('paul'), {
      amount: 16_000,
      billMonth: '2027-03',
      paidOn: '2027-03-09',
      method: 'cash',
      note: null,
    }),
  ];
  return edits.map((edit, index) => ({
    ...edit,
    id: `edit${index}`,
    actionId: `action${index}`,
    noticeId: null,
  }));
}

/** Overwrites one row of the browser preview's storage, then restarts the app. */
async function restartWithRow(
  { page, teacherId, openApp }: ScenarioContext,
  name: string,
  data: unknown,
) {
  await page.evaluate(
    ({ key, value }) =>
      new Promise((resolve) => {
        const request = indexedDB.open('ledgerline');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put(value, key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { key: `${getAccountKeyPrefix(teacherId)}${name}`, value: serializeRow(data) },
  );
  await openApp();
}

/** The studio shows before its cache is stored, and a restart in between repeats the first sync. */
async function waitForStoredCache({ page, teacherId }: ScenarioContext) {
  await page.getByRole('tab', { name: 'Today' }).waitFor();
  const key = `${getAccountKeyPrefix(teacherId)}cache/cursors`;
  const deadline = Date.now() + CACHE_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const cursorsRow = await page.evaluate(
      (rowKey) =>
        new Promise<string | undefined>((resolve) => {
          const request = indexedDB.open('ledgerline');
          request.onsuccess = () => {
            const read = request.result.transaction('values').objectStore('values').get(rowKey);
            read.onsuccess = () => resolve(read.result);
          };
        }),
      key,
    );
    if (COLLECTION_NAMES.every((name) => cursorsRow?.includes(`"${name}"`))) return;
  }
  throw new Error(`Row ${key} was incomplete after ${CACHE_TIMEOUT_MS} ms.`);
}

async function restartWithQueue(context: ScenarioContext) {
  await waitForStoredCache(context);
  await restartWithRow(context, 'queue/0', { segmentKeys: [], edits: buildRefusedEdits() });
}

function blockFirestore(page: Page) {
  const host = `${LOOPBACK_HOST}:${PORTS.test.firestore}`;
  return page.route(
    (url) => url.host === host,
    (route) => route.abort(),
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'conflicts',
    studio: 'free',
    async run(context) {
      const { page, captureScreen } = context;
      await restartWithQueue(context);
      await page.getByText('2 changes couldn’t be synced.').waitFor();
      await captureScreen('conflict-banner');
      await page.getByRole('button', { name: 'Review' }).click();
      await page.getByText('Not synced').waitFor();
      await captureScreen('conflict-notices');
      await page.getByRole('button', { name: 'Copy' }).first().click();
      await page.getByText('Copied.').waitFor();
      await page.getByRole('button', { name: 'Dismiss', exact: true }).first().click();
      await page.getByText('Dismiss this change?').waitFor();
      await captureScreen('conflict-dismiss');
    },
  },
  {
    name: 'syncing and offline',
    studio: 'free',
    async run(context) {
      const { page, captureScreen } = context;
      await page.getByRole('tab', { name: 'Today' }).waitFor();
      await blockFirestore(page);
      await restartWithQueue(context);
      await page.getByText('Syncing 2 changes…').waitFor();
      await captureScreen('syncing');
      await page.context().setOffline(true);
      await page.getByText('You’re offline. 2 changes are saved on this phone.').waitFor();
      await captureScreen('offline');
    },
  },
  {
    name: 'expired sign-in',
    studio: 'free',
    async run(context) {
      const { page, captureScreen } = context;
      await page.getByRole('tab', { name: 'Today' }).waitFor();
      // Firebase Auth keeps its user in localStorage, and the app keeps its data in IndexedDB.
      await page.evaluate(() => localStorage.clear());
      await restartWithQueue(context);
      await page.getByText(/sign-in has expired/).waitFor();
      await captureScreen('expired');
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await page.getByText('Sign in again').waitFor();
      await captureScreen('renew-sign-in');
      await page.getByRole('button', { name: 'Sign out' }).click();
      await page.getByText('Sign out and lose changes?').waitFor();
      await captureScreen('sign-out');
    },
  },
  {
    name: 'first sync',
    studio: 'empty',
    async run(context) {
      const { page, captureScreen } = context;
      await page.getByRole('tab', { name: 'Today' }).waitFor();
      await blockFirestore(page);
      await restartWithRow(context, 'cache/cursors', {});
      await page.getByText('Loading your studio…').waitFor();
      await captureScreen('first-sync');
      await page.context().setOffline(true);
      await page.getByText(/^Connect once/).waitFor();
      await captureScreen('first-sync-offline');
    },
  },
];
