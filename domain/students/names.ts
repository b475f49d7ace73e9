import { compareStrings } from '../lists';
import { memoizeByObject } from '../memoize';
import type { Student } from '../records/student';

export function getFullName({
  firstName,
  lastName,
}: Pick<Student, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`.trim();
}

const NAME_SUFFIX_PATTERN = /,\s*([JS]r\.?|III?|IV)\s*$/i;

/** Splits "Mia Chen" or "Chen, Mia". Without a comma, the first word is the first name. */
export function splitFullName(fullName: string): Pick<Student, 'firstName' | 'lastName'> {
  const [beforeComma = '', ...afterComma] = fullName
    .replace(NAME_SUFFIX_PATTERN, ' $1')
    .split(',')
    .map((part) => part.trim());
  if (afterComma[0]) return { firstName: afterComma.join(' '), lastName: beforeComma };
  const [firstName = '', ...otherNames] = beforeComma.split(/\s+/);
  return { firstName, lastName: otherNames.join(' ') };
}

const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  '’': "'",
};

/** Folds case, accents and spacing, so that "ZOË" and "zoe" compare equal. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđæœı’]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

const getSortKey = memoizeByObject((student: Student) => normalizeText(getFullName(student)));

/** Orders by first name, then last name, ignoring case and accents. */
export function compareStudentNames(first: Student, second: Student): number {
  return (
    compareStrings(getSortKey(first), getSortKey(second)) || compareStrings(first.id, second.id)
  );
}
