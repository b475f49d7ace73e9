import type { FormatAnswers, FormatDetection } from '../../../domain/csv/import/formats';
import { parseAmountCell } from '../../../domain/csv/import/parsers/amount';
import type { GroupSeparator } from '../../../domain/csv/import/parsers/amount';
import type { Formatters } from '../../../domain/formatters';
import type { IconName } from '../../components/ui';

interface FormatQuestion {
  key: keyof FormatAnswers;
  icon: IconName;
  /** "Dates" or "Amounts". */
  subject: string;
  title: string;
  /** The ambiguous text from the file. */
  sample: string;
  options: { answer: FormatAnswers; reading: string; description: string }[];
}

/** Lists a question for each format that is ambiguous in `detection`. */
export function listFormatQuestions(
  { ambiguousDate, ambiguousNumber }: FormatDetection,
  { formatDate, formatAmount }: Formatters,
): FormatQuestion[] {
  const questions: FormatQuestion[] = [];
  if (ambiguousDate) {
    questions.push({
      key: 'dateOrder',
      icon: 'event',
      subject: 'Dates',
      title: `Which date is ${ambiguousDate.text}?`,
      sample: ambiguousDate.text,
      options: (['monthFirst', 'dayFirst'] as const).map((dateOrder) => ({
        answer: { dateOrder },
        reading: formatDate(ambiguousDate[dateOrder]),
        description: dateOrder === 'dayFirst' ? 'The day comes first' : 'The month comes first',
      })),
    });
  }
  if (ambiguousNumber) {
    const groupSeparators: GroupSeparator[] = [',', '.'];
    questions.push({
      key: 'groupSeparator',
      icon: 'payments',
      subject: 'Amounts',
      title: `How much is ${ambiguousNumber}?`,
      sample: ambiguousNumber,
      options: groupSeparators.map((groupSeparator) => {
        const amount = parseAmountCell(ambiguousNumber, { groupSeparator });
        const mark = ambiguousNumber.includes(',') ? 'comma' : 'point';
        return {
          answer: { groupSeparator },
          reading: amount.isValid ? formatAmount(amount.value) : 'Less than a thousand',
          description: `The ${mark} marks ${ambiguousNumber.includes(groupSeparator) ? 'thousands' : 'decimals'}`,
        };
      }),
    });
  }
  return questions;
}
