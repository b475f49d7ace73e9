import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextStyle } from 'react-native';
import type { Formatters } from '../../../../domain/formatters';
import { memoizeByObject } from '../../../../domain/memoize';
import type { Lesson } from '../../../../domain/schedule/lessons';
import { formatEntryText, getEntryKind } from './entryStyles';
import type { EntryKind } from './entryStyles';

type EntryStyles = Record<EntryKind, TextStyle>;

/**
 * React skips an element that it rendered last time at the same position. Weekly lessons look the
 * same in every week, so reusing their elements spares most entries a render when the month steps.
 */
const getElementCache = memoizeByObject(
  (_entryStyles: EntryStyles) => new Map<string, ReactElement>(),
);

/** A month holds hundreds of lessons, so each is one native text with a shared style. */
export function renderEntries(
  lessons: readonly Lesson[],
  entryStyles: EntryStyles,
  formatters: Formatters,
): ReactElement[] {
  const elements = getElementCache(entryStyles);
  return lessons.map((lesson, index) => {
    const kind = getEntryKind(lesson);
    const text = formatEntryText(lesson, formatters);
    const cacheKey = `${index} ${kind} ${text}`;
    const element = elements.get(cacheKey) ?? (
      <NativeText key={index} allowFontScaling={false} style={entryStyles[kind]}>
        {text}
      </NativeText>
    );
    elements.set(cacheKey, element);
    return element;
  });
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
