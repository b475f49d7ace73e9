import { parseContact } from './parseContact';

it.each([
  ['', '', null, null],
  ['lucia@example.com', '', 'lucia@example.com', null],
  ['(312) 555-0100', '', null, '(312) 555-0100'],
  [
    'Lucia <l5550100@example.com>, +44 20 7946 0000',
    'Lucia',
    'l5550100@example.com',
    '+44 20 7946 0000',
  ],
  ['Lucia (mother)', 'Lucia (mother)', null, null],
])('parses the contact "%s"', (contact, parentName, parentEmail, parentPhone) => {
  expect(parseContact(contact)).toEqual({ parentName, parentEmail, parentPhone });
});
