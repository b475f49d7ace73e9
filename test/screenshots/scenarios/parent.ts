import { getAuth } from 'firebase-admin/auth';
import { seedFamily, seedRecords, seedStudio } from '../../../dev/demo/seedStudio';
import type { Login } from '../../../dev/demo/seedStudio';
import { getMonth } from '../../../domain/dates/calendar';
import type { Membership } from '../../../domain/records/user';
import { getUserRef } from '../../../functions/src/shared/references';
import { clickFirstButton, getButton, openTab } from '../../browser/harness/controls';
import { createLogin } from '../../browser/harness/seedAccounts';
import { buildMembership, createChenStudio } from '../../builders/familyStudio';
import { createLongTextStudio } from '../../builders/longTextStudio';
import { PAID_PLAN } from '../../builders/plans';
import { buildTeacher } from '../../builders/testStudio';
import type { Scenario } from '../scenario';

const OVERVIEW_URL = '**/getFamilyOverview';
const LONG_STUDIO_NAME = 'Conservatoire de Saint-Germain-en-Laye';

async function mergeMembership({ email }: Login, teacherId: string, fields: Partial<Membership>) {
  const { uid } = await getAuth().getUserByEmail(email);
  await getUserRef(uid).set({ memberships: { [teacherId]: fields } }, { merge: true });
}

export const scenarios: Scenario[] = [
  {
    name: 'approved family',
    session: 'parent',
    expectedMessages: [/ERR_INTERNET_DISCONNECTED|WebChannelConnection|Could not reach/],
    async run({ page, captureScreen, parent, teacherId }) {
      await page.getByText('Balance due').waitFor();
      await captureScreen('home');
      await clickFirstButton(page, /^Mia ·/);
      await page.getByText('Notes and homework').waitFor();
      await captureScreen('child');
      await page.getByText('Covered').first().scrollIntoViewIfNeeded();
      await captureScreen('child-notes');
      await clickFirstButton(page, 'Back');
      await clickFirstButton(page, 'Add a child or studio');
      await captureScreen('add-child');
      await clickFirstButton(page, 'Back');

      await openTab(page, 'Invoices');
      await page.getByText('Paid', { exact: true }).first().waitFor();
      await captureScreen('invoices');
      await clickFirstButton(page, /^\w+ \d{4}, Mia/);
      await page.getByText('Share PDF').waitFor();
      await captureScreen('invoice');
      await clickFirstButton(page, 'Back');
      await openTab(page, 'Chat');
      await page.getByText('blue book').waitFor();
      await captureScreen('chat');

      await openTab(page, 'Home');
      await mergeMembership(parent, teacherId, { pendingStudentCount: 1 });
      await page.getByText('has your request').waitFor();
      await page.context().setOffline(true);
      await page.getByText('Last updated').first().scrollIntoViewIfNeeded();
      await captureScreen('home-offline');
      await page.context().setOffline(false);

      await mergeMembership(parent, teacherId, { status: 'pending', studentIds: [] });
      await page.getByText('Waiting for approval').first().waitFor();
      await captureScreen('waiting');
      await mergeMembership(parent, teacherId, { status: 'rejected', pendingStudentCount: 0 });
      await page.getByText('Request not approved').first().waitFor();
      await captureScreen('rejected');
      await mergeMembership(parent, teacherId, { status: 'removed' });
      await page.getByText('Your access has ended').first().waitFor();
      await captureScreen('removed');
    },
  },
  {
    name: 'loading and errors',
    session: 'signedOut',
    expectedMessages: [/ERR_FAILED/],
    async run({ page, captureScreen, parent, signIn }) {
      let requestFailure = () => {};
      const isFailureRequested = new Promise<void>((resolve) => (requestFailure = resolve));
      await page.route(OVERVIEW_URL, (route) => isFailureRequested.then(() => route.abort()));
      await signIn(parent);
      await page.getByText('Loading your lessons…').waitFor();
      await captureScreen('loading');
      requestFailure();
      await getButton(page, 'Try again').waitFor();
      await captureScreen('error');
      await page.unroute(OVERVIEW_URL);
      await clickFirstButton(page, 'Try again');
      await page.getByText('Balance due').waitFor();
      await page.route(OVERVIEW_URL, (route) => route.abort());
      await openTab(page, 'Home');
      await page.getByText('Couldn’t refresh').waitFor();
      await captureScreen('refresh-failed');
    },
  },
  {
    name: 'sibling paid ahead',
    session: 'parent',
    async run({ page, captureScreen, today, teacherId }) {
      const payment = createChenStudio().recordPayment(8000, getMonth(today));
      await seedRecords(teacherId, {
        payments: [{ ...payment, id: 'prepayment', studentId: 'leo-chen', paidOn: today }],
      });
      await openTab(page, 'Home');
      await page.getByText('paid ahead for Leo').waitFor();
      await captureScreen('home-sibling-paid-ahead');
    },
  },
  {
    name: 'two studios with long names',
    studio: createLongTextStudio,
    session: 'signedOut',
    async run({ page, captureScreen, today, parent, teacherId, signIn }) {
      const family = {
        familyId: 'long',
        displayName: 'Featherstonehaugh-Montgomerie family',
        studentIds: ['student0'],
      };
      const teacher = buildTeacher({
        studioName: LONG_STUDIO_NAME,
        currency: 'EUR',
        timeZone: 'Europe/Paris',
        ...PAID_PLAN,
      });
      const secondTeacherId = await seedStudio(createLogin('teacher'), {
        ...createLongTextStudio(today),
        teachers: [teacher],
      });
      await seedFamily(createLogin('parent'), secondTeacherId, family);
      await seedFamily(parent, teacherId, family);
      await mergeMembership(
        parent,
        secondTeacherId,
        buildMembership({
          familyId: 'long',
          studioName: LONG_STUDIO_NAME,
          studentIds: ['student0'],
        }),
      );
      await signIn(parent);

      await page.getByText(LONG_STUDIO_NAME).waitFor();
      await captureScreen('two-studios');
      await clickFirstButton(page, /^Wilhelmina ·/);
      await page.getByText('Notes and homework').waitFor();
      await captureScreen('child-long-name');
      await clickFirstButton(page, 'Back');
      await openTab(page, 'Invoices');
      await captureScreen('invoices-empty');
      await openTab(page, 'Chat');
      await page.getByText('No messages yet').waitFor();
      await captureScreen('chat-empty');
      await clickFirstButton(page, 'Maple Street Music');
      await page.getByText('No messages yet').waitFor();
      await captureScreen('chat-paused');
    },
  },
];
