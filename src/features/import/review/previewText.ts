import type {
  DefaultableField,
  ImportDefaults,
  ImportedStudent,
  ImportPreview,
} from '../../../../domain/csv/import/preview';
import { formatCount, joinDetails, preventLineBreaks } from '../../../../domain/formatters';
import type { Formatters } from '../../../../domain/formatters';
import { formatShortSlot, formatSlotDetails } from '../../students/slotText';

const FIELD_NOUNS: Record<DefaultableField, string> = {
  rate: 'a rate',
  lengthMin: 'a lesson length',
  instrument: 'an instrument',
};
const DEFAULTABLE_FIELDS = Object.keys(FIELD_NOUNS) as DefaultableField[];

/** Returns "Needs a rate and an instrument". */
export function describeMissingFields(fields: readonly DefaultableField[]): string {
  return `Needs ${joinWords(fields.map((field) => FIELD_NOUNS[field]))}`;
}

/** Formats the values that still need a default, and those that have one. Each is null if none do. */
export function describeDefaults(
  missingCounts: ImportPreview['missingCounts'],
  defaults: ImportDefaults,
  { formatAmount }: Formatters,
): { missingText: string | null; filledText: string | null } {
  const fields = DEFAULTABLE_FIELDS.filter((field) => missingCounts[field] > 0);
  const missingParts = fields
    .filter((field) => defaults[field] === null)
    .map((field) => `${FIELD_NOUNS[field]} for ${formatCount(missingCounts[field], 'student')}`);
  const valueTexts = {
    rate: defaults.rate !== null && formatAmount(defaults.rate),
    lengthMin: defaults.lengthMin !== null && `${defaults.lengthMin} min`,
    instrument: defaults.instrument,
  };
  const filledParts = fields.flatMap((field) => valueTexts[field] || []);
  return {
    missingText: missingParts.length > 0 ? `Your list lacks ${joinWords(missingParts)}.` : null,
    filledText:
      filledParts.length > 0 ? `Filled in where missing: ${joinWords(filledParts)}.` : null,
  };
}

/** Returns "37 ready · 2 to fix · 1 already here". */
export function describeCounts({ entries, students, invalidCount }: ImportPreview): string {
  const duplicateCount = entries.filter(({ kind }) => kind === 'duplicate').length;
  return joinDetails([
    `${students.length} ready`,
    invalidCount > 0 && `${invalidCount} to fix`,
    duplicateCount > 0 && `${duplicateCount} already here`,
  ]);
}

/** Lists everything that is saved for `student` besides the name and amounts, one line per topic. */
export function listStudentLines(
  { profile, slots }: ImportedStudent,
  formatters: Formatters,
): { lessonLines: string[]; detailLines: string[] } {
  const lessonLines = slots.map((slot) =>
    joinDetails([formatShortSlot(slot, formatters), formatSlotDetails(slot)]),
  );
  const detailLines = [
    joinDetails([
      profile.instrument,
      `from ${preventLineBreaks(formatters.formatDate(profile.startDate))}`,
      profile.school,
      profile.grade && `grade: ${profile.grade}`,
    ]),
    joinDetails([profile.parentName, profile.parentPhone]),
    profile.parentEmail ?? 'No email',
  ];
  return {
    lessonLines: lessonLines.length > 0 ? lessonLines : ['No weekly lesson'],
    detailLines: detailLines.filter(Boolean),
  };
}

function joinWords(words: readonly string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}
