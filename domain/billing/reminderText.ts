import type { Formatters } from '../formatters';
import { sumBy } from '../lists';
import type { Teacher } from '../records/teacher';
import type { StudentBalance } from './payableStudents';

/** Formats a payment reminder to one household for `debts`, which must not be empty. */
export function formatPaymentReminder(
  { studioName, paymentInstructions }: Teacher,
  debts: readonly StudentBalance[],
  { formatAmount }: Formatters,
): string {
  const parentName = debts.map(({ student }) => student.parentName).find(Boolean);
  const totalText = formatAmount(sumBy(debts, ({ balance }) => balance));
  const owners = debts.map(({ student }) => `${student.firstName}’s`);
  const ownersText = [owners.slice(0, -1).join(', '), owners.at(-1)].filter(Boolean).join(' and ');
  const partLines = debts.map(
    ({ student, balance }) => `${student.firstName}: ${formatAmount(balance)}`,
  );
  const instructions = paymentInstructions.trim();
  const paragraphs = [
    parentName ? `Hello ${parentName},` : 'Hello,',
    `This is a friendly reminder that ${totalText} is due for ${ownersText} lessons.`,
    debts.length > 1 && partLines.join('\n'),
    instructions && `How to pay:\n${instructions}`,
    'If you have already paid, please ignore this message. Thank you!',
    studioName,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
