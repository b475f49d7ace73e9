import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';
import { PAID_PLAN } from '../builders/plans';
import {
  getFirestoreAs,
  listStudioDocuments,
  seedDocuments,
  setUpRulesEnvironment,
} from './rulesEnvironment';
import { buildSampleStudio } from './sampleStudio';

/** Each signed-in caller's uid is its name. Every parent but the last has Mia's `familyId`. */
const CALLERS = [
  'owner',
  'otherTeacher',
  'approvedParent',
  'pendingParent',
  'rejectedParent',
  'removedParent',
  'otherStudioParent',
  'otherFamilyParent',
  'signedOut',
] as const;

type Caller = (typeof CALLERS)[number];
type Operation = keyof typeof OPERATIONS;

interface Target {
  path: string;
  /** The constraint of the query that returns the document at `path`. */
  filter?: [field: string, value: string];
  /** The fields in which a created document differs from the one at `path`. */
  getCreateFields?: (caller: Caller) => object;
  /** An absent operation is denied to every caller. */
  allowedCallers: Partial<Record<Operation, Caller[]>>;
}

const STUDIO = 'teachers/owner';
const OWNER: Caller[] = ['owner'];
const OWNER_AND_FAMILY: Caller[] = ['owner', 'approvedParent'];
const OWNER_READS = { get: OWNER, query: OWNER };
const FAMILY_READS = { get: OWNER_AND_FAMILY, query: OWNER_AND_FAMILY };
const OWNER_WRITES = { create: OWNER, update: OWNER };

const SERVER_ONLY_PATHS = [
  'joinCodes/ABCD2345',
  'enrollmentLinks/token',
  'purchases/purchase',
  'throttles/owner',
  `${STUDIO}/invoiceClaims/mia_2027-03`,
  `${STUDIO}/counters/invoices`,
];

const TARGETS: Target[] = [
  { path: 'users/owner', allowedCallers: { get: OWNER } },
  { path: 'users/approvedParent', allowedCallers: { get: ['approvedParent'] } },
  { path: STUDIO, allowedCallers: { get: OWNER, update: OWNER } },
  {
    path: `${STUDIO}/students/mia`,
    filter: ['familyId', 'chen'],
    getCreateFields: () => ({ status: 'archived', familyId: null }),
    allowedCallers: { ...FAMILY_READS, ...OWNER_WRITES },
  },
  {
    path: `${STUDIO}/occurrences/extra`,
    filter: ['studentId', 'mia'],
    allowedCallers: { ...FAMILY_READS, ...OWNER_WRITES },
  },
  ...['slots/mia-0', 'payments/payment', 'adjustments/adjustment'].map((path): Target => ({
    path: `${STUDIO}/${path}`,
    filter: ['studentId', 'mia'],
    allowedCallers: { ...OWNER_READS, ...OWNER_WRITES },
  })),
  { path: `${STUDIO}/trialLessons/trial`, allowedCallers: { ...OWNER_READS, ...OWNER_WRITES } },
  {
    path: `${STUDIO}/invoices/mia_2027-03`,
    filter: ['studentId', 'mia'],
    allowedCallers: FAMILY_READS,
  },
  {
    path: `${STUDIO}/families/chen`,
    filter: ['parentUserSubject', 'approvedParent'],
    allowedCallers: FAMILY_READS,
  },
  { path: `${STUDIO}/enrollmentRequests/request`, allowedCallers: OWNER_READS },
  {
    path: `${STUDIO}/messages/message`,
    filter: ['familyId', 'chen'],
    getCreateFields: (caller) => ({ senderRole: caller.endsWith('Parent') ? 'parent' : 'teacher' }),
    allowedCallers: { ...FAMILY_READS, create: OWNER_AND_FAMILY },
  },
  {
    path: `${STUDIO}/receipts/edit`,
    filter: ['studentId', 'mia'],
    allowedCallers: { get: OWNER, query: ['approvedParent'], create: OWNER },
  },
  ...SERVER_ONLY_PATHS.map((path) => ({ path, allowedCallers: {} })),
];

function buildParentProfile(status: string, familyId = 'chen', teacherId = 'owner') {
  return { role: 'parent', memberships: { [teacherId]: { familyId, status } } };
}

function buildDocuments(): Record<string, object> {
  const studio = buildSampleStudio(PAID_PLAN);
  studio.issueInvoice('2027-03');
  studio.index.setRecord('students', 'mia', { ...studio.getRecords().student, familyId: 'chen' });
  studio.index.setRecord('students', 'leo', {
    ...studio.getRecords('leo').student,
    familyId: 'park',
  });
  return {
    ...listStudioDocuments(studio, 'owner'),
    ...listStudioDocuments(studio, 'otherTeacher'),
    'users/owner': { role: 'teacher', memberships: {} },
    'users/otherTeacher': { role: 'teacher', memberships: {} },
    'users/approvedParent': buildParentProfile('approved'),
    'users/pendingParent': buildParentProfile('pending'),
    'users/rejectedParent': buildParentProfile('rejected'),
    'users/removedParent': buildParentProfile('removed'),
    'users/otherStudioParent': buildParentProfile('approved', 'chen', 'otherTeacher'),
    'users/otherFamilyParent': buildParentProfile('approved', 'park'),
    [`${STUDIO}/families/chen`]: { parentUserSubject: 'approvedParent', status: 'approved' },
    [`${STUDIO}/families/park`]: { parentUserSubject: 'otherFamilyParent', status: 'approved' },
    [`${STUDIO}/families/pending`]: { parentUserSubject: 'pendingParent', status: 'pending' },
    [`${STUDIO}/enrollmentRequests/request`]: { parentName: 'Ana Ortiz' },
    [`${STUDIO}/messages/message`]: {
      familyId: 'chen',
      senderRole: 'teacher',
      body: 'Hello',
      sentAt: serverTimestamp(),
      readAt: null,
    },
    [`${STUDIO}/receipts/edit`]: { studentId: 'mia', syncedAt: serverTimestamp() },
    ...Object.fromEntries(SERVER_ONLY_PATHS.map((path) => [path, { teacherId: 'owner' }])),
  };
}

const DOCUMENTS = buildDocuments();

const OPERATIONS = {
  async get(firestore: Firestore, { path }: Target) {
    expect((await getDoc(doc(firestore, path))).exists()).toBe(true);
  },
  async query(firestore: Firestore, { path, filter }: Target) {
    const constraints = filter ? [where(filter[0], '==', filter[1])] : [];
    const snapshot = await getDocs(query(doc(firestore, path).parent, ...constraints));
    expect(snapshot.docs.map(({ ref }) => ref.path)).toContain(path);
  },
  create: (firestore: Firestore, { path, getCreateFields }: Target, caller: Caller) =>
    setDoc(doc(doc(firestore, path).parent, randomUUID()), {
      ...DOCUMENTS[path],
      ...getCreateFields?.(caller),
    }),
  update: (firestore: Firestore, { path }: Target) =>
    updateDoc(doc(firestore, path), { ...DOCUMENTS[path] }),
  delete: (firestore: Firestore, { path }: Target) => deleteDoc(doc(firestore, path)),
};

const clients = new Map<Caller, Firestore>();

/** Runs `request` as every caller and lists those whom the rules allow. */
async function listAllowedCallers(
  request: (firestore: Firestore, caller: Caller) => Promise<unknown>,
) {
  const allowedCallers: Caller[] = [];
  for (const [caller, firestore] of clients) {
    await request(firestore, caller).then(
      () => allowedCallers.push(caller),
      (error) => expect(error).toMatchObject({ code: 'permission-denied' }),
    );
  }
  return allowedCallers;
}

setUpRulesEnvironment();

beforeAll(async () => {
  await seedDocuments(DOCUMENTS);
  for (const caller of CALLERS) {
    clients.set(caller, getFirestoreAs(caller === 'signedOut' ? null : caller));
  }
});

describe.each(TARGETS)('$path', (target) => {
  const cases = (Object.keys(OPERATIONS) as Operation[]).map(
    (operation) => [operation, target.allowedCallers[operation] ?? []] as const,
  );

  test.each(cases)('%s is allowed to exactly %j', async (operation, expectedCallers) => {
    const allowedCallers = await listAllowedCallers((firestore, caller) =>
      OPERATIONS[operation](firestore, target, caller),
    );
    expect(allowedCallers).toEqual(expectedCallers);
  });
});

test.each(['students', 'occurrences', 'invoices', 'families', 'messages'])(
  'only the owner queries %s without a constraint',
  async (name) => {
    const allowedCallers = await listAllowedCallers((firestore) =>
      getDocs(collection(firestore, STUDIO, name)),
    );
    expect(allowedCallers).toEqual(OWNER);
  },
);

test('nobody queries receipts without a constraint', async () => {
  const allowedCallers = await listAllowedCallers((firestore) =>
    getDocs(collection(firestore, STUDIO, 'receipts')),
  );
  expect(allowedCallers).toEqual([]);
});

test.each([
  ['users/approvedParent', { role: 'teacher' }],
  ['users/pendingParent', { 'memberships.owner.status': 'approved' }],
  [`${STUDIO}/families/pending`, { status: 'approved' }],
  [STUDIO, { planExpiresAt: PAID_PLAN.planExpiresAt + 1, syncedAt: serverTimestamp() }],
])('nobody changes the access that %s grants', async (path, fields) => {
  const allowedCallers = await listAllowedCallers((firestore) =>
    updateDoc(doc(firestore, path), fields),
  );
  expect(allowedCallers).toEqual([]);
});

test('no parent reads a trial’s lesson', async () => {
  const allowedCallers = await listAllowedCallers((firestore) =>
    getDoc(doc(firestore, STUDIO, 'occurrences/trial')),
  );
  expect(allowedCallers).toEqual(OWNER);
});

test('a pending parent reads their own family', async () => {
  const allowedCallers = await listAllowedCallers((firestore) =>
    getDoc(doc(firestore, STUDIO, 'families/pending')),
  );
  expect(allowedCallers).toEqual(['owner', 'pendingParent']);
});

test.each(['users', 'teachers'])('a new account cannot create its own document in %s', (name) =>
  expect(
    setDoc(doc(getFirestoreAs('newAccount'), name, 'newAccount'), DOCUMENTS[`${name}/owner`]!),
  ).rejects.toMatchObject({ code: 'permission-denied' }),
);
