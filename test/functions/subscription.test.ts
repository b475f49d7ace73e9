import { randomUUID } from 'node:crypto';
import { verifyPurchaseCallable } from '../../domain/api/subscription';
import { MILLISECONDS_PER_DAY } from '../../domain/dates/time';
import { runPlanCommand } from '../../functions/src/subscription/planCommand';
import { closeClients, createTeacherClient, signUpClient } from '../emulator/clients';
import type { SignedInClient } from '../emulator/clients';
import { createFakeBilling } from '../fakes/billing';
import { createFakeReceipt } from '../fakes/receiptVerifier';
import { callAs, REFUSED } from './familyFixtures';

const FREE_PLAN = { plan: 'free', planExpiresAt: null };
const NEXT_WEEK = Date.now() + 7 * MILLISECONDS_PER_DAY;

let teacher: SignedInClient;

function createReceipt(expiresAt = NEXT_WEEK, purchaseId = randomUUID()) {
  return createFakeReceipt({ purchaseId, expiresAt });
}

function verifyReceipt(receipt: string, client = teacher) {
  return callAs(client, verifyPurchaseCallable, { receipt });
}

function getPlan(client = teacher) {
  return client.services.billing.getPlan();
}

beforeEach(async () => {
  teacher = await createTeacherClient();
});
afterAll(closeClients);

describe('verifyPurchase', () => {
  test('writes the plan of a confirmed receipt', async () => {
    await verifyReceipt(createReceipt());
    expect(await getPlan()).toEqual({ plan: 'pro', planExpiresAt: NEXT_WEEK });
  });

  test.each([
    ['an unconfirmed', 'forged'],
    ['an expired', createReceipt(Date.now() - 1)],
  ])('refuses %s receipt', async (_description, receipt) => {
    await expect(verifyReceipt(receipt)).rejects.toMatchObject(REFUSED);
    expect(await getPlan()).toEqual(FREE_PLAN);
  });

  test('a purchase and its renewals serve one account', async () => {
    const purchaseId = randomUUID();
    await verifyReceipt(createReceipt(NEXT_WEEK, purchaseId));
    const otherTeacher = await createTeacherClient();

    const renewal = createReceipt(NEXT_WEEK + 1, purchaseId);
    await expect(verifyReceipt(renewal, otherTeacher)).rejects.toMatchObject(REFUSED);
    expect(await getPlan(otherTeacher)).toEqual(FREE_PLAN);
  });

  test('an older receipt does not shorten the plan', async () => {
    await verifyReceipt(createReceipt(NEXT_WEEK));
    await verifyReceipt(createReceipt(NEXT_WEEK - 1000));
    expect(await getPlan()).toMatchObject({ planExpiresAt: NEXT_WEEK });
  });

  test('the production entry refuses a receipt that the fake verifier confirms', async () => {
    const { verifyPurchase } = jest.requireActual('../../functions/src/index');
    const auth = { uid: teacher.uid, token: { auth_time: Date.now() / 1000 } };

    await expect(verifyPurchase.run({ auth, data: { receipt: createReceipt() } })).rejects.toThrow(
      'We couldn’t confirm that purchase with the store.',
    );
    expect(await getPlan()).toEqual(FREE_PLAN);
  });
});

describe('the fake Billing', () => {
  test('restores its purchase through the server', async () => {
    const billing = createFakeBilling({ ...teacher.services, createId: randomUUID });
    const purchasedPlan = await billing.purchase();
    await runPlanCommand(['end', teacher.login.email]);

    await billing.restore();

    expect(await billing.getPlan()).toEqual({ ...purchasedPlan, plan: 'pro' });
  });

  test('has nothing to restore before a purchase', async () => {
    const billing = createFakeBilling({ ...teacher.services, createId: randomUUID });
    await expect(billing.restore()).rejects.toMatchObject(REFUSED);
  });
});

describe('the plan command', () => {
  test('grants the plan until the end of the last day in the studio’s time zone', async () => {
    await runPlanCommand(['grant', teacher.login.email, '2098-12-31']);
    const planExpiresAt = Date.parse('2099-01-01T00:00:00-06:00');
    expect(await getPlan()).toEqual({ plan: 'pro', planExpiresAt });
  });

  test('ends the plan', async () => {
    await verifyReceipt(createReceipt());
    await runPlanCommand(['end', teacher.login.email]);
    expect(await getPlan()).toEqual(FREE_PLAN);
  });

  test.each([
    ['2098-02-30', 'Usage'],
    ['2020-01-01', 'in the past'],
  ])('refuses the last day %s', async (lastDate, expectedMessage) => {
    const args = ['grant', teacher.login.email, lastDate];
    await expect(runPlanCommand(args)).rejects.toThrow(expectedMessage);
  });

  test('refuses an account without a studio', async () => {
    const { login } = await signUpClient();
    await expect(runPlanCommand(['end', login.email])).rejects.toThrow('has no studio');
  });
});
