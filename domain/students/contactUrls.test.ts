import { createEmailUrl, createPhoneUrl } from './contactUrls';

it('dials only the first number', () => {
  expect(createPhoneUrl('Mum: (312) 555-0100 or 555-0199')).toBe('tel:3125550100');
});

it('keeps an address from adding mail headers', () => {
  expect(createEmailUrl('a?bcc=b@example.com')).toBe('mailto:a%3Fbcc%3Db@example.com');
});
