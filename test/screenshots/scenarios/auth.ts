import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'sign in',
    session: 'signedOut',
    async run({ page, capture, teacher, signIn }) {
      await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
      await capture('sign-in');
      await signIn(teacher);
    },
  },
];
