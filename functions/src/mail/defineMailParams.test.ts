import { defineMailParams } from './defineMailParams';

test('reads the settings at run time, requires TLS and binds the password as a secret', () => {
  const { getSettings, secrets } = defineMailParams();
  jest.replaceProperty(process, 'env', {
    ...process.env,
    SMTP_HOST: 'smtp.example.com',
    SMTP_PORT: '465',
    SMTP_USER: 'studio',
    SMTP_PASSWORD: 'test-password',
    MAIL_FROM_ADDRESS: 'invoices@example.com',
  });

  expect(getSettings()).toEqual({
    host: 'smtp.example.com',
    port: 465,
    fromAddress: 'invoices@example.com',
    requiresTls: true,
    credentials: { user: 'studio', password: 'test-password' },
  });
  expect(secrets).toMatchObject([{ name: 'SMTP_PASSWORD' }]);
});
