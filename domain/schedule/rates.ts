import { addDays } from '../dates/calendar';
import type { CalendarDate } from '../dates/calendar';
import type { Amount } from '../money/amount';
import type { Student } from '../records/student';

type Rates = Pick<Student, 'ratePerLesson' | 'rateHistory'>;

export function getRateOn(rates: Rates, scheduledDate: CalendarDate): Amount {
  if (rates.rateHistory.length === 0) return rates.ratePerLesson;
  return (rates.rateHistory.find((entry) => scheduledDate < entry.beforeDate) ?? rates)
    .ratePerLesson;
}

/** Makes `ratePerLesson` apply from `fromDate`, or to every lesson if `fromDate` is null. */
export function reviseRate(
  rates: Rates,
  ratePerLesson: Amount,
  fromDate: CalendarDate | null,
): Rates {
  if (fromDate === null) return { ratePerLesson, rateHistory: [] };
  const earlierEntries = rates.rateHistory.filter((entry) => entry.beforeDate < fromDate);
  const precedingRate = getRateOn(rates, addDays(fromDate, -1));
  return {
    ratePerLesson,
    rateHistory: [...earlierEntries, { beforeDate: fromDate, ratePerLesson: precedingRate }],
  };
}

/** Returns `rates` as they were before their latest change. */
export function revertLatestRate(rates: Rates): Rates {
  const { ratePerLesson } = rates.rateHistory.at(-1) ?? rates;
  return { ratePerLesson, rateHistory: rates.rateHistory.slice(0, -1) };
}
