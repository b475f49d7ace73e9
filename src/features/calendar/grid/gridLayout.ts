import { DAYS_PER_WEEK } from '../../../../domain/schedule/monthWeeks';
import type { CalendarWeek } from '../../../../domain/schedule/monthWeeks';

/**
 * The grid's text does not scale, so every position follows from these sizes and the UI thread
 * can hit-test without measuring a view. The day list shows the same lessons in scalable text.
 */
export const GRID_SIZES = {
  dayHeaderHeight: 28,
  entryHeight: 17,
  /** `entryHeight` plus the gap below an entry. */
  entryPitch: 19,
  entryInset: 1,
  weekBottomPadding: 4,
} as const;

const MIN_ENTRY_ROW_COUNT = 3;

/** Coordinates are relative to the grid's top left corner. A day index is 0 to 41. */
export interface GridLayout {
  columnWidth: number;
  weeks: { top: number; height: number }[];
  lessonIdsByDayIndex: string[][];
}

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface EntryPosition {
  dayIndex: number;
  lessonIndex: number;
}

export function getWeekHeight(week: CalendarWeek): number {
  const { dayHeaderHeight, entryPitch, weekBottomPadding } = GRID_SIZES;
  const rowCount = Math.max(MIN_ENTRY_ROW_COUNT, ...week.map(({ lessons }) => lessons.length));
  return dayHeaderHeight + rowCount * entryPitch + weekBottomPadding;
}

export function computeGridLayout(weeks: readonly CalendarWeek[], width: number): GridLayout {
  let bottom = 0;
  return {
    columnWidth: width / DAYS_PER_WEEK,
    weeks: weeks.map(getWeekHeight).map((height) => {
      bottom += height;
      return { top: bottom - height, height };
    }),
    lessonIdsByDayIndex: weeks.flat().map(({ lessons }) => lessons.map(({ id }) => id)),
  };
}

export function getDayFrame(layout: GridLayout, dayIndex: number): Frame {
  'worklet';
  const { top, height } = layout.weeks[Math.floor(dayIndex / DAYS_PER_WEEK)]!;
  const width = layout.columnWidth;
  return { left: (dayIndex % DAYS_PER_WEEK) * width, top, width, height };
}

export function getEntryFrame(layout: GridLayout, { dayIndex, lessonIndex }: EntryPosition): Frame {
  const { dayHeaderHeight, entryHeight, entryPitch, entryInset } = GRID_SIZES;
  const { left, top, width } = getDayFrame(layout, dayIndex);
  return {
    left: left + entryInset,
    top: top + dayHeaderHeight + lessonIndex * entryPitch,
    width: width - 2 * entryInset,
    height: entryHeight,
  };
}

/** Returns null if the point is outside the grid. */
export function findDayIndex(layout: GridLayout, { x, y }: Point): number | null {
  'worklet';
  const columnIndex = Math.floor(x / layout.columnWidth);
  const weekIndex = layout.weeks.findIndex(({ top, height }) => y >= top && y < top + height);
  if (weekIndex < 0 || columnIndex < 0 || columnIndex >= DAYS_PER_WEEK) return null;
  return weekIndex * DAYS_PER_WEEK + columnIndex;
}

/** Entries are smaller than a fingertip, so half a row above and below a day's list also hits. */
export function findLessonId(layout: GridLayout, point: Point): string | null {
  'worklet';
  const dayIndex = findDayIndex(layout, point);
  if (dayIndex === null) return null;
  const lessonIds = layout.lessonIdsByDayIndex[dayIndex] ?? [];
  const listTop = getDayFrame(layout, dayIndex).top + GRID_SIZES.dayHeaderHeight;
  const row = (point.y - listTop) / GRID_SIZES.entryPitch;
  if (row < -0.5 || row >= lessonIds.length + 0.5) return null;
  return lessonIds[Math.min(Math.max(Math.floor(row), 0), lessonIds.length - 1)] ?? null;
}

export function findEntryPosition(layout: GridLayout, lessonId: string): EntryPosition | null {
  for (const [dayIndex, lessonIds] of layout.lessonIdsByDayIndex.entries()) {
    const lessonIndex = lessonIds.indexOf(lessonId);
    if (lessonIndex >= 0) return { dayIndex, lessonIndex };
  }
  return null;
}
