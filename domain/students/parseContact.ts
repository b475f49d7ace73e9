import { emailSchema } from '../records/fields';
import type { StudentProfile } from '../records/student';

type ParentContact = Pick<StudentProfile, 'parentName' | 'parentEmail' | 'parentPhone'>;

const PHONE_PATTERN = /\+?\(?\d[\d ()./-]{3,}\d/;

/** Extracts an email address and a phone number from `contact`. The remaining text is the name. */
export function parseContact(contact: string): ParentContact {
  const parentEmail =
    contact.split(/[\s,;:<>()]+/).find((word) => emailSchema.safeParse(word).success) ?? null;
  const textWithoutEmail = contact.replace(parentEmail ?? '', '');
  const parentPhone = PHONE_PATTERN.exec(textWithoutEmail)?.[0] ?? null;
  const parentName = textWithoutEmail
    .replace(parentPhone ?? '', '')
    .replace(/^[\s,;:<>/-]+|(?:[\s,;:<>/-]|\(\))+$/g, '');
  return { parentName, parentEmail, parentPhone };
}
