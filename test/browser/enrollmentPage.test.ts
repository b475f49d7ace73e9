import type { Browser, Page } from 'playwright-core';
import {
  buildEnrollmentUrl,
  ENROLLMENT_FUNCTION_NAME,
  setEnrollmentLinkCallable,
} from '../../domain/api/enrollment';
import type { EnrollmentForm } from '../../domain/api/enrollment';
import { getThrottleRef } from '../../functions/src/shared/rateLimit';
import { getTeacherRef } from '../../functions/src/shared/references';
import { closeClients } from '../emulator/clients';
import type { SignedInClient } from '../emulator/clients';
import {
  buildEnrollmentForm,
  callAs,
  createPaidTeacher,
  enableLink,
  listEnrollmentRequests,
} from '../functions/familyFixtures';
import { launchChromium } from './harness/chromium';

const MARKUP = '"><img src=x>&amp;';
const LABELS = {
  studentName: 'Student’s name',
  instrument: 'Instrument',
  parentName: 'Your name',
  parentEmail: 'Your email',
};
const FIELD_NAMES = Object.keys(LABELS) as (keyof EnrollmentForm)[];

let browser: Browser;
let page: Page;
let teacher: SignedInClient;
let token: string;

async function openForm() {
  const functionUrl = teacher.services.functions.getFunctionUrl(ENROLLMENT_FUNCTION_NAME);
  return (await page.goto(buildEnrollmentUrl(functionUrl, token)))!;
}

async function submitForm(form: EnrollmentForm) {
  await openForm();
  for (const name of FIELD_NAMES) await page.getByLabel(LABELS[name]).fill(form[name]);
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Send request' }).click(),
  ]);
}

async function readForm() {
  const entries = FIELD_NAMES.map(async (name) => [
    name,
    await page.getByLabel(LABELS[name]).inputValue(),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function readHeading() {
  return page.getByRole('heading').textContent();
}

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(async () => {
  page = await browser.newPage({ javaScriptEnabled: false });
  teacher = await createPaidTeacher();
  token = await enableLink(teacher);
});

afterAll(async () => {
  await browser.close();
  await closeClients();
});

test('the form creates a pending request without JavaScript', async () => {
  const form = buildEnrollmentForm({ studentName: 'Zoë 陈' });
  await submitForm(form);

  expect(await readHeading()).toBe('Request sent');
  expect(await listEnrollmentRequests(teacher)).toMatchObject([{ ...form, status: 'pending' }]);
});

test('reloading the success page creates no second request', async () => {
  await submitForm(buildEnrollmentForm());
  await page.reload();
  expect(await listEnrollmentRequests(teacher)).toHaveLength(1);
});

test('an invalid field shows its error and the input is kept', async () => {
  const form = buildEnrollmentForm({ instrument: ' ' });
  await submitForm(form);

  expect(await page.locator('.error').allTextContents()).toEqual(['Type what they want to learn.']);
  expect(await readForm()).toEqual(form);
});

test('markup in any field and in the studio name stays text', async () => {
  await getTeacherRef(teacher.uid).update({ studioName: `</title>${MARKUP}` });
  const form = { studentName: MARKUP, instrument: MARKUP, parentName: MARKUP, parentEmail: MARKUP };
  await submitForm(form);

  expect(await readForm()).toEqual(form);
  expect(await readHeading()).toBe(`</title>${MARKUP}`);
  expect(await page.locator('img').count()).toBe(0);
});

test('a rate-limited request says when to retry and keeps the input', async () => {
  await getThrottleRef(teacher.uid).set({ enrollmentRequests: Array(10).fill(Date.now()) });
  const form = buildEnrollmentForm();
  await submitForm(form);

  expect(await page.getByRole('alert').textContent()).toContain('try again in an hour');
  expect(await readForm()).toEqual(form);
});

test('a disabled link shows neither the form nor the studio', async () => {
  await callAs(teacher, setEnrollmentLinkCallable, { enabled: false });
  const response = await openForm();

  expect(response.status()).toBe(404);
  expect(await response.text()).not.toMatch(/<form|Maple/);
});

test('the content security policy allows the stylesheet and no script', async () => {
  const response = await openForm();

  expect(response.headers()['content-security-policy']).toMatch(
    /^default-src 'none'; style-src 'sha256-/,
  );
  expect((await page.getByRole('button').boundingBox())!.height).toBe(52);
});

test('the form links to the app', async () => {
  await openForm();
  expect(await page.getByRole('link').getAttribute('href')).toBe(`ledgerline://enroll/${token}`);
});
