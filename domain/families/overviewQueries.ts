import type { CalendarDate } from '../dates/calendar';
import { toMinuteOfDay } from '../dates/time';
import type { LocalDateTime } from '../dates/time';
import { compareStrings } from '../lists';
import type {
  ChildOverview,
  InvoiceOverview,
  LessonNote,
  LessonOverview,
  StudioOverview,
} from './overview';

export interface FamilyInvoice {
  studio: StudioOverview;
  child: ChildOverview;
  invoice: InvoiceOverview;
}

export type FamilyInvoiceStatus = 'due' | 'overdue' | 'partial' | 'paid' | 'changed';

/** Lists the scheduled and cancelled lessons that end after `now`. A stored overview may be days old. */
export function listRemainingLessons(child: ChildOverview, now: LocalDateTime): LessonOverview[] {
  return child.upcomingLessons.filter(({ date, startTime, lengthMin, status }) => {
    if (status === 'attended' || status === 'absent') return false;
    if (date !== now.date) return date > now.date;
    return toMinuteOfDay(startTime) + lengthMin > toMinuteOfDay(now.time);
  });
}

/** Returns the newest note up to `today` that sets homework. */
export function findCurrentHomework(
  child: ChildOverview,
  today: CalendarDate,
): LessonNote | undefined {
  return child.notes.find(({ date, homework }) => date <= today && homework !== '');
}

/** Lists every child's invoices, newest month first. */
export function listFamilyInvoices(studios: readonly StudioOverview[]): FamilyInvoice[] {
  return studios
    .flatMap((studio) =>
      studio.children.flatMap((child) =>
        child.invoices.map((invoice) => ({ studio, child, invoice })),
      ),
    )
    .sort((first, second) => compareStrings(second.invoice.billMonth, first.invoice.billMonth));
}

/** Lists the studio's invoices that are not fully paid, earliest due date first. */
export function listUnpaidInvoices(studio: StudioOverview): InvoiceOverview[] {
  return studio.children
    .flatMap(({ invoices }) => invoices.filter(({ pendingAmount }) => pendingAmount > 0))
    .sort((first, second) => compareStrings(first.dueOn, second.dueOn));
}

/** Each child has their own ledger, so a sibling's prepayment does not settle a debt. */
export function hasDebt(studio: StudioOverview): boolean {
  return studio.children.some(({ balance }) => balance > 0);
}

export function getFamilyInvoiceStatus(
  { status, dueOn }: InvoiceOverview,
  today: CalendarDate,
): FamilyInvoiceStatus {
  if (status === 'needsReissue') return 'changed';
  if (status === 'paid' || status === 'partial') return status;
  return dueOn < today ? 'overdue' : 'due';
}
