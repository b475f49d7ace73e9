import { randomUUID } from 'node:crypto';
import { LOCAL_MAIL_CONFIG } from '../../dev/mail/localMailSettings';
import { deleteAccountCallable, exportAccountDataCallable } from '../../domain/api/account';
import type { Callable } from '../../domain/api/callable';
import { markThreadReadCallable } from '../../domain/api/chat';
import * as enrollment from '../../domain/api/enrollment';
import * as families from '../../domain/api/families';
import { sendInvoicesCallable } from '../../domain/api/invoices';
import { createStudioCallable } from '../../domain/api/studio';
import { verifyPurchaseCallable } from '../../domain/api/subscription';
import { getMonth } from '../../domain/dates/calendar';
import { createFunctions } from '../../functions/src/createFunctions';
import { buildTeacher, TestStudio } from '../builders/testStudio';
import { expirePlan } from '../emulator/admin';
import { closeClients, createClient, createParentClient, signUpClient } from '../emulator/clients';
import { createFakeReceipt, fakeReceiptVerifier } from '../fakes/receiptVerifier';
import {
  addEnrollmentRequest,
  addMessage,
  buildEnrollmentForm,
  buildFamilyStudio,
  callAs,
  createCode,
  createPaidTeacher,
  REFUSED,
  requestAccess,
} from './familyFixtures';
import { readStudioDocuments } from './studioDocuments';

const TEACHERS = ['otherTeacher', 'owner'] as const;
const PARENTS = ['pending', 'rejected', 'removed', 'otherParent', 'approved'] as const;
const SIGNED_IN = ['noRole', ...PARENTS, ...TEACHERS] as const;
const EVERYONE = ['signedOut', ...SIGNED_IN] as const;

type CallerName = (typeof EVERYONE)[number];
type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** `approved` is Mia's parent, `otherParent` is Ben's, and `pending` has asked for Leo. */
async function createFixture() {
  const owner = await createPaidTeacher();
  const removed = await createParentClient(owner.uid, ['mia']);
  await callAs(owner, families.removeFamilyAccessCallable, { familyId: removed.familyId });
  const rejected = await requestAccess(owner, 'mia');
  const rejectedKey = { familyId: rejected.familyId, studentId: 'mia' };
  await callAs(owner, families.rejectJoinRequestCallable, rejectedKey);
  const approved = await createParentClient(owner.uid, ['mia']);
  await addMessage(owner, approved.familyId, 'teacher');
  return {
    owner,
    removed,
    rejected,
    approved,
    pending: await requestAccess(owner, 'leo'),
    otherParent: await createParentClient(owner.uid, ['ben']),
    otherTeacher: await createPaidTeacher(new TestStudio()),
    noRole: await signUpClient(),
    signedOut: await createClient(),
    request: await addEnrollmentRequest(owner),
  };
}

function defineRow<Request>(
  callable: Callable<Request, unknown>,
  allowedCallers: readonly CallerName[],
  buildRequest: (fixture: Fixture) => Request | Promise<Request>,
) {
  return {
    name: callable.name,
    allowedCallers,
    async callFunction(fixture: Fixture, callerName: CallerName) {
      return callAs(fixture[callerName], callable, await buildRequest(fixture));
    },
  };
}

const PAID_PLAN_ROWS = [
  defineRow(families.createJoinCodeCallable, ['owner'], () => ({ studentId: 'mia' })),
  defineRow(families.approveJoinRequestCallable, ['owner'], ({ pending }) => ({
    familyId: pending.familyId,
    studentId: 'leo',
    replacedFamilyId: null,
  })),
  defineRow(enrollment.setEnrollmentLinkCallable, TEACHERS, () => ({ enabled: true })),
  defineRow(enrollment.approveEnrollmentCallable, ['owner'], ({ request }) => ({
    requestId: request.id,
    studentId: 'leo',
  })),
  defineRow(enrollment.submitEnrollmentCallable, EVERYONE, ({ request }) => ({
    ...buildEnrollmentForm(),
    token: request.linkToken,
  })),
];

/** The rows share a fixture, so those that remove access or accounts come last. */
const ANY_PLAN_ROWS = [
  defineRow(createStudioCallable, [...TEACHERS, 'noRole'], () => buildTeacher()),
  defineRow(verifyPurchaseCallable, TEACHERS, () => ({
    receipt: createFakeReceipt({ purchaseId: randomUUID(), expiresAt: Date.now() + 60_000 }),
  })),
  defineRow(sendInvoicesCallable, TEACHERS, () => ({
    month: getMonth(buildFamilyStudio().today),
    studentIds: ['mia'],
    method: 'manual' as const,
  })),
  defineRow(families.rejectJoinRequestCallable, ['owner'], ({ pending }) => ({
    familyId: pending.familyId,
    studentId: 'leo',
  })),
  defineRow(enrollment.rejectEnrollmentCallable, ['owner'], ({ request }) => ({
    requestId: request.id,
  })),
  defineRow(enrollment.getEnrollmentStudioCallable, EVERYONE, ({ request }) => ({
    token: request.linkToken,
  })),
  defineRow(markThreadReadCallable, ['owner', 'approved'], ({ owner, approved }) => ({
    teacherId: owner.uid,
    familyId: approved.familyId,
  })),
  defineRow(families.getFamilyOverviewCallable, SIGNED_IN, () => null),
  defineRow(exportAccountDataCallable, SIGNED_IN, () => ({ cursor: null })),
  defineRow(families.removeFamilyAccessCallable, ['owner'], ({ approved }) => ({
    familyId: approved.familyId,
  })),
  defineRow(deleteAccountCallable, SIGNED_IN, () => null),
];

const REDEEM_ROW = defineRow(families.redeemJoinCodeCallable, [...PARENTS, 'noRole'], async () => ({
  code: await createCode(await createPaidTeacher()),
}));

const ROWS = [...PAID_PLAN_ROWS, ...ANY_PLAN_ROWS, REDEEM_ROW];

let fixture: Fixture;

function listCalls(rows: typeof ROWS) {
  return rows.flatMap((row) =>
    EVERYONE.map((callerName) => ({
      ...row,
      callerName,
      isAllowed: row.allowedCallers.includes(callerName),
    })),
  );
}

function setUpFixture() {
  beforeAll(async () => {
    fixture = await createFixture();
  });
  afterAll(closeClients);
}

test('the matrix has a row for every callable', () => {
  const functions = createFunctions({
    mail: LOCAL_MAIL_CONFIG,
    receiptVerifier: fakeReceiptVerifier,
  });
  const coveredNames = [...ROWS.map(({ name }) => name), enrollment.ENROLLMENT_FUNCTION_NAME];
  expect(coveredNames.sort()).toEqual(Object.keys(functions).sort());
});

describe('refused calls', () => {
  setUpFixture();

  test.each(listCalls(ROWS).filter(({ isAllowed }) => !isAllowed))(
    '$name refuses $callerName and changes nothing',
    async ({ callFunction, callerName }) => {
      const documents = await readStudioDocuments(fixture.owner.uid);
      await expect(callFunction(fixture, callerName)).rejects.toMatchObject({
        code: callerName === 'signedOut' ? 'unauthenticated' : 'refused',
      });
      expect(await readStudioDocuments(fixture.owner.uid)).toEqual(documents);
    },
  );
});

describe.each([
  ['paid features', [...PAID_PLAN_ROWS, REDEEM_ROW]],
  ['other features', ANY_PLAN_ROWS],
])('allowed calls of %s', (_description, rows) => {
  setUpFixture();

  test.each(listCalls(rows).filter(({ isAllowed }) => isAllowed))(
    '$name serves $callerName',
    async ({ callFunction, callerName }) => {
      await expect(callFunction(fixture, callerName)).resolves.toBeDefined();
    },
  );
});

describe('the calls that another teacher may make', () => {
  const signedInRows = ROWS.filter(({ allowedCallers }) => !allowedCallers.includes('signedOut'));
  setUpFixture();

  test.each(signedInRows.filter(({ allowedCallers }) => allowedCallers.includes('otherTeacher')))(
    '$name leaves the owner’s studio unchanged',
    async ({ callFunction }) => {
      const documents = await readStudioDocuments(fixture.owner.uid);
      await callFunction(fixture, 'otherTeacher');
      expect(await readStudioDocuments(fixture.owner.uid)).toEqual(documents);
    },
  );
});

describe('the data that each caller receives', () => {
  setUpFixture();

  test.each(SIGNED_IN)('the overview of %s lists only its own children', async (callerName) => {
    const expectedIds: Partial<Record<CallerName, string[]>> = {
      approved: ['mia'],
      otherParent: ['ben'],
    };
    const { studios } = await callAs(fixture[callerName], families.getFamilyOverviewCallable, null);
    const childIds = studios.flatMap(({ children }) => children.map(({ id }) => id));
    expect(childIds).toEqual(expectedIds[callerName] ?? []);
  });

  test.each(SIGNED_IN)(
    'the export of %s has Mia’s thread only if it is a member',
    async (callerName) => {
      const { sections } = await callAs(fixture[callerName], exportAccountDataCallable, {
        cursor: null,
      });
      const isThreadMember = callerName === 'owner' || callerName === 'approved';
      expect(JSON.stringify(sections).includes(fixture.approved.familyId)).toBe(isThreadMember);
    },
  );
});

describe('the owner of an expired plan', () => {
  setUpFixture();
  beforeEach(() => expirePlan(fixture.owner.uid));

  test.each(PAID_PLAN_ROWS)('is refused $name', async ({ callFunction }) => {
    await expect(callFunction(fixture, 'owner')).rejects.toMatchObject(REFUSED);
  });

  test('can turn the link off', async () => {
    const link = await callAs(fixture.owner, enrollment.setEnrollmentLinkCallable, {
      enabled: false,
    });
    expect(link.enabled).toBe(false);
  });

  test.each(ANY_PLAN_ROWS)('is served $name', async ({ callFunction }) => {
    await expect(callFunction(fixture, 'owner')).resolves.toBeDefined();
  });
});
