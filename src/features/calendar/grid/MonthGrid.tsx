import type { ReactElement } from 'react';
import type { CalendarWeek } from '../../../../domain/schedule/monthWeeks';
import { WeekRow } from './WeekRow';
import type { WeekRowProps } from './WeekRow';

interface MonthGridProps extends Omit<WeekRowProps, 'week'> {
  weeks: readonly CalendarWeek[];
}

/** Draws the result of `listMonthWeeks`. It needs the theme, but no store or navigator. */
export function MonthGrid({ weeks, ...rowProps }: MonthGridProps): ReactElement {
  return (
    <>
      {weeks.map((week, weekIndex) => (
        <WeekRow key={weekIndex} week={week} {...rowProps} />
      ))}
    </>
  );
}
