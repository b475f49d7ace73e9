import { getAuth } from 'firebase-admin/auth';
import { createLogin } from '../../browser/harness/seedAccounts';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'sign in',
    session: 'signedOut',
    async run({ page, captureScreen, teacher }) {
      const signInButton = page.getByRole('button', { name: 'Sign in', exact: true });
      await signInButton.waitFor();
      await captureScreen('sign-in');
      await page.getByLabel('Email').fill(teacher.email);
      await page.getByLabel('Password', { exact: true }).fill('wrong-password');
      await signInButton.click();
      await page.getByText('That email and password don’t match.').waitFor();
      await captureScreen('sign-in-error');
    },
  },
  {
    name: 'sign up',
    session: 'signedOut',
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: 'Start a studio' }).click();
      await page.getByLabel('Studio name').waitFor();
      await captureScreen('sign-up');
      await page.getByRole('button', { name: 'Create studio' }).click();
      await page.getByText('Give your studio a name.').waitFor();
      await captureScreen('sign-up-errors');
    },
  },
  {
    name: 'reset password',
    session: 'signedOut',
    async run({ page, captureScreen, teacher }) {
      await page.getByLabel('Email').fill(teacher.email);
      await page.getByRole('button', { name: 'Forgot password?' }).click();
      await page.getByText('Reset your password').waitFor();
      await captureScreen('reset-password');
      await page.getByRole('button', { name: 'Send reset link' }).click();
      await page.getByText('Check your email').waitFor();
      await captureScreen('reset-password-sent');
    },
  },
  {
    name: 'finish setup',
    session: 'signedOut',
    async run({ page, captureScreen }) {
      const login = createLogin('unfinished');
      await getAuth().createUser(login);
      await page.getByLabel('Email').fill(login.email);
      await page.getByLabel('Password', { exact: true }).fill(login.password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await page.getByText('One more step').waitFor();
      await captureScreen('finish-setup');
    },
  },
];
