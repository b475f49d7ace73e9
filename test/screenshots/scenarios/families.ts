import { seedFamily, seedRecords } from '../../../dev/demo/seedStudio';
import { REJECTED_DOMAIN } from '../../../dev/mail/smtpServer';
import { clickButton, openTab } from '../../browser/harness/controls';
import { createLogin } from '../../browser/harness/seedAccounts';
import { buildEnrollmentRequest, buildPendingFamily } from '../../builders/familyStudio';
import { createLongTextStudio } from '../../builders/longTextStudio';
import { expirePlan, grantPlan } from '../../emulator/admin';
import type { Scenario } from '../scenario';

const SCROLL_STEP_COUNT = 24;
const LONG_EMAIL = 'bartholomew.featherstonehaugh-montgomerie@example.com';

export const scenarios: Scenario[] = [
  {
    name: 'requests and chat',
    expectedMessages: [/ERR_INTERNET_DISCONNECTED|WebChannelConnection|Could not reach/],
    async run({ page, captureScreen, teacherId }) {
      await openTab(page, 'Families');
      await page.getByRole('switch', { name: 'Enrollment link' }).click();
      await page.getByText('Copy link').waitFor();
      await captureScreen('list');

      await seedRecords(teacherId, {
        families: [buildPendingFamily('mia-chen', 'jun.chen@example.com')],
        enrollmentRequests: [buildEnrollmentRequest({ createdAt: Date.now() })],
      });
      await page.getByText('Lucia Ortiz').waitFor();
      await captureScreen('requests');
      await clickButton(page, 'Approve Mia Chen');
      await captureScreen('move-student');
      await clickButton(page, 'Cancel');

      await clickButton(page, /^Chat with Chen family/);
      await page.getByText('blue book').waitFor();
      await captureScreen('chat');
      await page.getByRole('textbox', { name: 'Message' }).fill('Yes, please.');
      await page.context().setOffline(true);
      await page.getByText('You’re offline', { exact: true }).waitFor();
      await captureScreen('chat-offline');
      await clickButton(page, 'Back');
      await page
        .getByText(/^You’re offline/)
        .last()
        .scrollIntoViewIfNeeded();
      await captureScreen('offline');
      await page.context().setOffline(false);

      await expirePlan(teacherId);
      await page.getByText('new approvals are paused').scrollIntoViewIfNeeded();
      await captureScreen('expired');
      await clickButton(page, /^Chat with Chen family/);
      await page.getByText('blue book').waitFor();
      await captureScreen('chat-read-only');
    },
  },
  {
    name: 'free tier and enrollment',
    studio: 'empty',
    async run({ page, captureScreen, teacherId, openApp }) {
      await openTab(page, 'Families');
      await page.getByText('Keep parents in the loop').waitFor();
      await captureScreen('free');
      await grantPlan(teacherId);
      await page.getByText('No families yet').waitFor();
      await captureScreen('empty');

      await page.getByRole('switch', { name: 'Enrollment link' }).click();
      const url = await page.getByText(/\/enroll\//).innerText();
      await openApp(url.slice(url.indexOf('/enroll/')));
      await page.getByLabel('Student’s name').fill('Sam Ortiz');
      await captureScreen('enrollment');
      await clickButton(page, 'Send request');
      await page.getByText('Type your name.').waitFor();
      await captureScreen('enrollment-errors');
      await page.getByLabel('Instrument').fill('Guitar');
      await page.getByLabel('Your name').fill('Lucia Ortiz');
      await page.getByLabel('Your email').fill('lucia@example.com');
      await clickButton(page, 'Send request');
      await page.getByText('Request sent').waitFor();
      await captureScreen('enrollment-sent');
      await openApp('/enroll/unknown');
      await page.getByText('Enrollment is closed').waitFor();
      await captureScreen('enrollment-closed');
    },
  },
  {
    name: 'approval whose email fails',
    async run({ page, captureScreen, teacherId }) {
      const parentEmail = `lucia.ortiz-featherstonehaugh@${REJECTED_DOMAIN}`;
      await seedRecords(teacherId, {
        enrollmentRequests: [buildEnrollmentRequest({ parentEmail, createdAt: Date.now() })],
      });
      await openTab(page, 'Families');
      await clickButton(page, /^Approve/);
      await page.getByLabel(/^Rate/).fill('40');
      await clickButton(page, 'Save');
      await page.getByText('couldn’t be sent').waitFor();
      await captureScreen('approval-email-failed');
    },
  },
  {
    name: 'join with code',
    studio: 'empty',
    session: 'signedOut',
    expectedMessages: [/status of 400/],
    async run({ page, captureScreen, parent }) {
      await clickButton(page, 'Join with code');
      await page.getByRole('textbox', { name: 'Code' }).fill('K7MP 4XQD');
      await captureScreen('join');
      await page.getByRole('textbox', { name: 'Email' }).fill(parent.email);
      await page.getByRole('textbox', { name: 'Password' }).fill(parent.password);
      await clickButton(page, 'Join studio');
      await page.getByText('We don’t recognize that code').waitFor();
      await captureScreen('join-wrong-code');
    },
  },
  {
    name: 'long names and thread',
    studio: createLongTextStudio,
    async run({ page, captureScreen, teacherId }) {
      await openTab(page, 'Families');
      await page.getByText('See plans').waitFor();
      await grantPlan(teacherId);
      await seedFamily(createLogin('parent'), teacherId, {
        familyId: 'long',
        displayName: 'Featherstonehaugh-Montgomerie family',
        studentIds: ['student0', 'student1'],
        messages: Array.from({ length: 100 }, (_, index) => ({
          senderRole: index % 4 === 0 ? 'teacher' : 'parent',
          body: index === 98 ? `https://example.com/${'sonata'.repeat(12)}` : `Message ${index}`,
          sentAt: Date.now() - (100 - index) * 120_000,
        })),
      });
      await seedRecords(teacherId, { families: [buildPendingFamily('student0', LONG_EMAIL)] });
      await page.getByText(LONG_EMAIL).waitFor();
      await captureScreen('long-names');
      await clickButton(page, /^Chat with/);
      await page.getByText('Message 99').waitFor();
      await page.getByRole('textbox', { name: 'Message' }).fill('Practise slowly. '.repeat(120));
      await captureScreen('chat-too-long');
      await page.getByText('Message 95').hover();
      for (let step = 0; step < SCROLL_STEP_COUNT; step += 1) {
        await page.mouse.wheel(0, -600);
        await page.waitForTimeout(500);
      }
      await page.getByText('Message 0', { exact: true }).waitFor();
      await captureScreen('chat-earlier-pages');
    },
  },
];
