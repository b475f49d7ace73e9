import { screen } from '@testing-library/react-native';
import {
  getEnrollmentStudioCallable,
  submitEnrollmentCallable,
} from '../../../domain/api/enrollment';
import {
  expectLabel,
  expectText,
  openLink,
  pressControl,
  typeText,
} from '../../../test/app/drivers';
import { listRequests } from '../../../test/app/familyDrivers';
import { renderApp } from '../../../test/app/renderApp';
import { ServiceError } from '../../services/serviceError';

const STUDIO = { studioName: 'Birch Lane Lessons' };
const LINK_URL = 'ledgerline://enroll/token1';

function renderEnrollmentApp() {
  return renderApp({
    prepareBackend(backend) {
      backend.registerHandler(getEnrollmentStudioCallable, ({ token }) =>
        token === 'token1' ? STUDIO : null,
      );
      backend.registerHandler(submitEnrollmentCallable, () => STUDIO);
    },
  });
}

async function submitForm(parentEmail = 'lucia@example.com') {
  await openLink(LINK_URL);
  await typeText('Student’s name', ' Sam  Ortiz ');
  await typeText('Instrument', 'Guitar');
  await typeText('Your name', 'Lucia Ortiz');
  await typeText('Your email', parentEmail);
  await pressControl('Send request');
}

it('sends the normalized form with the link’s token', async () => {
  const { backend } = await renderEnrollmentApp();
  await submitForm();
  await expectText('Request sent');
  expect(listRequests(backend, submitEnrollmentCallable)).toMatchObject([
    { token: 'token1', studentName: 'Sam Ortiz' },
  ]);
});

it('sends nothing with an invalid email', async () => {
  const { backend } = await renderEnrollmentApp();
  await submitForm('lucia');
  expect(listRequests(backend, submitEnrollmentCallable)).toEqual([]);
});

it('asks for an email that is blank', async () => {
  await renderEnrollmentApp();
  await submitForm(' ');
  await expectText('Type your email.');
});

it('keeps the form when the server refuses it', async () => {
  const { backend } = await renderEnrollmentApp();
  backend.registerHandler(submitEnrollmentCallable, () =>
    Promise.reject(new ServiceError('throttled')),
  );
  await submitForm();
  await expectText(/Too many attempts/);
  expect(screen.getByLabelText('Instrument')).toHaveDisplayValue('Guitar');
});

it('says that an unknown link is closed', async () => {
  await renderEnrollmentApp();
  await openLink('ledgerline://enroll/unknown');
  await expectText('Enrollment is closed');
});

it('opens the form on a retry after being offline', async () => {
  const app = await renderEnrollmentApp();
  await app.goOffline();
  await openLink(LINK_URL);
  await expectText('You’re offline');
  await app.goOnline();
  await pressControl('Try again');
  await expectLabel('Send request');
});
