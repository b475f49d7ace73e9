import { screen } from '@testing-library/react-native';
import { approveEnrollmentCallable } from '../../../../domain/api/enrollment';
import { openRoute, pressControl, typeText } from '../../../../test/app/drivers';
import { renderApp } from '../../../../test/app/renderApp';
import { getServerStudio } from '../../../../test/app/studentDrivers';
import { PAID_PLAN } from '../../../../test/builders/plans';
import { TestStudio } from '../../../../test/builders/testStudio';
import type { MemoryBackend } from '../../../../test/fakes/memoryBackend';
import { ServiceError } from '../../../services/serviceError';

async function openRequest() {
  const studio = new TestStudio(PAID_PLAN);
  studio.index.setRecord('enrollmentRequests', 'request1', {
    id: 'request1',
    linkToken: 'token',
    studentName: 'Sam Ortiz',
    instrument: 'Guitar',
    parentName: 'Lucia Ortiz',
    parentEmail: 'lucia@example.com',
    status: 'pending',
    createdAt: 0,
    isDeleted: false,
  });
  const app = await renderApp({ studio });
  await openRoute('StudentForm', { enrollmentRequestId: 'request1' });
  await typeText('Rate per lesson', '40');
  return app;
}

/** Like the real function, the handler refuses a student that has not reached the server. */
function acceptApprovals(backend: MemoryBackend, isEmailSent = true) {
  backend.registerHandler(approveEnrollmentCallable, ({ studentId }) => {
    if (!getServerStudio(backend).students.has(studentId)) throw new ServiceError('refused');
    return { code: 'K7MP4XQD', expiresAt: Date.UTC(2027, 2, 24), isEmailSent };
  });
}

function failApprovals(backend: MemoryBackend) {
  backend.registerHandler(approveEnrollmentCallable, () =>
    Promise.reject(new ServiceError('unknown')),
  );
}

it('saves the prefilled student, then approves the request', async () => {
  const { backend } = await openRequest();
  acceptApprovals(backend);
  await pressControl('Save');
  expect(await screen.findByText(/on its way to lucia@example.com/)).toBeVisible();
  expect(getServerStudio(backend).students.get('request1')?.student).toMatchObject({
    firstName: 'Sam',
    instrument: 'Guitar',
    parentName: 'Lucia Ortiz',
  });
  await pressControl('Done');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();
});

it('shows the code to share when the email failed', async () => {
  const { backend, device } = await openRequest();
  acceptApprovals(backend, false);
  await pressControl('Save');
  expect(await screen.findByText(/couldn’t be sent/)).toBeVisible();
  await pressControl('Share');
  expect(device.sharing.sharedTexts[0]).toContain('K7MP 4XQD');
});

it('retries a failed approval without a second student', async () => {
  const { backend } = await openRequest();
  failApprovals(backend);
  await pressControl('Save');
  await screen.findByLabelText('Try again');
  acceptApprovals(backend);
  await pressControl('Try again');
  expect(await screen.findByText('Sam is enrolled')).toBeVisible();
  expect(getServerStudio(backend).students.size).toBe(1);
});

it('resumes a failed approval after a restart without a second student', async () => {
  const app = await openRequest();
  failApprovals(app.backend);
  await pressControl('Save');
  await screen.findByLabelText('Try again');
  await app.restart(() => acceptApprovals(app.backend));
  await openRoute('StudentForm', { enrollmentRequestId: 'request1' });
  await pressControl('Send the invitation');
  expect(await screen.findByText('Sam is enrolled')).toBeVisible();
  expect(getServerStudio(app.backend).students.size).toBe(1);
});

it('cannot be saved offline', async () => {
  const app = await openRequest();
  await app.goOffline();
  expect(screen.getByText('You’re offline. Approving needs a connection.')).toBeVisible();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});
