import type { Formatters } from '../formatters';
import type { MonthEffect } from './effects';

/** A large credit lowers many months; the first ones are enough to show that it carries over. */
const MAX_MONTH_COUNT = 3;

/** Lists sentences such as "April drops from $160 to $120." */
export function formatMonthEffects(
  effects: readonly MonthEffect[],
  { formatAmount, formatMonthName }: Formatters,
  maxMonthCount: number = MAX_MONTH_COUNT,
): string[] {
  const sentences = effects
    .slice(0, maxMonthCount)
    .map(
      ({ month, totalBefore, totalAfter }) =>
        `${formatMonthName(month)} ${totalAfter > totalBefore ? 'rises' : 'drops'} from ${formatAmount(totalBefore)} to ${formatAmount(totalAfter)}.`,
    );
  return effects.length > maxMonthCount ? [...sentences, 'Later months change too.'] : sentences;
}
