import { screen } from '@testing-library/react-native';
import { redeemJoinCodeCallable } from '../../../domain/api/families';
import { expectLabel, expectText, pressControl, typeText } from '../../../test/app/drivers';
import { renderParentApp } from '../../../test/app/familyDrivers';
import { renderApp } from '../../../test/app/renderApp';
import { buildMembership } from '../../../test/builders/familyStudio';
import { MEMORY_PASSWORD } from '../../../test/fakes/memoryBackend';
import type { MemoryBackend } from '../../../test/fakes/memoryBackend';
import { ServiceError } from '../../services/serviceError';

const VALID_CODE = 'K7MP4XQD';
const WRONG_CODE = 'AAAA2222';
const WRONG_CODE_MESSAGE = 'We don’t recognize that code.';

function registerRedemption(backend: MemoryBackend) {
  backend.registerHandler(redeemJoinCodeCallable, ({ code }, { uid }) => {
    if (code !== VALID_CODE) throw new ServiceError('refused', { message: WRONG_CODE_MESSAGE });
    const membership =
      backend.getProfile(uid)?.memberships.teacher ??
      buildMembership({ status: 'pending', studentIds: [] });
    backend.setProfile(uid, {
      role: 'parent',
      memberships: { teacher: { ...membership, pendingStudentCount: 1 } },
    });
    return { teacherId: 'teacher', studioName: membership.studioName, status: 'pending' as const };
  });
}

async function openJoinForm(email = 'dana@example.com') {
  const app = await renderApp({ isSignedOut: true, prepareBackend: registerRedemption });
  app.backend.seedParent({});
  await pressControl('Join with code');
  await typeText('Email', email);
  await typeText('Password', MEMORY_PASSWORD);
  return app;
}

async function submitCode(code: string) {
  await typeText('Code', code);
  await pressControl('Join studio');
}

it('creates an account and redeems a code typed in lower case with a space', async () => {
  await openJoinForm();
  await submitCode('k7mp 4xqd');
  await expectText('Waiting for approval');
});

it('creates no account for a malformed code', async () => {
  const { backend } = await openJoinForm();
  await submitCode('K7');
  await expectText('A code has 8 letters and numbers.');
  expect(backend.findAccount('dana@example.com')).toBeUndefined();
});

it('lets a new account retry after a wrong code', async () => {
  await openJoinForm();
  await submitCode(WRONG_CODE);
  await expectText(WRONG_CODE_MESSAGE);
  await expectText('Signed in as dana@example.com');
  await submitCode(VALID_CODE);
  await expectText('Waiting for approval');
});

it('resumes after a restart that followed a wrong code', async () => {
  const app = await openJoinForm();
  await submitCode(WRONG_CODE);
  await expectText(WRONG_CODE_MESSAGE);
  await app.restart();
  await pressControl('Join with code');
  await submitCode(VALID_CODE);
  await expectText('Waiting for approval');
});

it('signs an existing parent in and redeems the code', async () => {
  await openJoinForm('parent@example.com');
  await pressControl('I have a login');
  await submitCode(VALID_CODE);
  await expectText('Waiting for approval');
});

it('reports a wrong code on the home of a parent who signed in with it', async () => {
  await openJoinForm('parent@example.com');
  await pressControl('I have a login');
  await submitCode(WRONG_CODE);
  await expectText(WRONG_CODE_MESSAGE);
  await expectLabel('Enter a code');
});

it('returns a parent who adds a child to the home screen', async () => {
  await renderParentApp({ prepareBackend: registerRedemption });
  await pressControl('Add a child or studio');
  await submitCode(VALID_CODE);
  await expectText(/Maple Street Music has your request/);
  expect(screen.getByLabelText(/^Mia · Piano/)).toBeOnTheScreen();
});
