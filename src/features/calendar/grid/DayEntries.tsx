import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { Formatters } from '../../../../domain/formatters';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { formatEntryText, getEntryKind, useEntryStyles } from './entryStyles';

/**
 * A month holds hundreds of lessons, so each is one native text with a shared style. Weekly lessons
 * look the same in every month, so most entries skip their render when the month steps.
 */
const Entry = memo(NativeText);

interface DayEntriesProps {
  lessons: readonly Lesson[];
  formatters: Formatters;
}

export function DayEntries({ lessons, formatters }: DayEntriesProps): ReactElement[] {
  const entryStyles = useEntryStyles();
  return lessons.map((lesson, index) => (
    <Entry key={index} allowFontScaling={false} style={entryStyles[getEntryKind(lesson)]}>
      {formatEntryText(lesson, formatters)}
    </Entry>
  ));
}

/** Compares what the entries show, because an edit gives all lessons of its student new identities. */
export function areEntriesEqual(first: readonly Lesson[], second: readonly Lesson[]): boolean {
  return (
    first.length === second.length &&
    first.every((lesson, index) => {
      const other = second[index];
      return (
        lesson.startTime === other?.startTime &&
        lesson.firstName === other.firstName &&
        getEntryKind(lesson) === getEntryKind(other)
      );
    })
  );
}
