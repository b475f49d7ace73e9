import type { CalendarDate } from '../../../../domain/dates/calendar';
import type { StudioOverview } from '../../../../domain/families/overview';
import { hasDebt, listUnpaidInvoices } from '../../../../domain/families/overviewQueries';
import type { Formatters } from '../../../../domain/formatters';
import { sumBy } from '../../../../domain/lists';
import { formatDueText } from '../dueText';

/** Returns the lines below the balance, such as "March invoice · due Mar 20". */
export function listBalanceCaptions(
  studio: StudioOverview,
  today: CalendarDate,
  formatters: Formatters,
): string[] {
  const { formatAmount, formatMonthName } = formatters;
  if (hasDebt(studio) && studio.children.some(({ balance }) => balance < 0)) {
    return studio.children
      .filter(({ balance }) => balance !== 0)
      .map(({ firstName, balance }) =>
        balance > 0
          ? `${formatAmount(balance)} due for ${firstName}`
          : `${formatAmount(-balance)} paid ahead for ${firstName}`,
      );
  }
  if (studio.balance === 0) return ['You’re all paid up'];
  if (studio.balance < 0) return ['Counts toward coming lessons'];
  const invoices = listUnpaidInvoices(studio);
  const [firstInvoice] = invoices;
  if (!firstInvoice) return ['Not invoiced yet'];

  const { billMonth, dueOn } = firstInvoice;
  const subject =
    invoices.length === 1 ? `${formatMonthName(billMonth)} invoice` : `${invoices.length} invoices`;
  const captions = [`${subject} · ${formatDueText(dueOn, today, formatters)}`];
  const uninvoicedAmount = studio.balance - sumBy(invoices, ({ pendingAmount }) => pendingAmount);
  if (uninvoicedAmount > 0)
    captions.push(`Includes ${formatAmount(uninvoicedAmount)} not invoiced yet`);
  return captions;
}
