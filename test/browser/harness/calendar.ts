import type { Locator, Page } from 'playwright-core';
import type { CalendarDate } from '../../../domain/dates/calendar';
import { createFormatters } from '../../../domain/formatters';
import { openTab } from './controls';

/** Longer than the calendar's long-press delay. */
const HOLD_MS = 700;

const { formatDayHeading } = createFormatters({ locale: 'en-US', currency: 'USD' });

export async function openCalendar(page: Page): Promise<void> {
  await openTab(page, 'Calendar');
  await page.getByRole('button', { name: 'Go to today' }).waitFor();
}

export function getDayCell(page: Page, date: CalendarDate): Locator {
  return page.getByRole('button', { name: new RegExp(`^${formatDayHeading(date)},`) });
}

export async function movePointerTo(page: Page, target: Locator): Promise<void> {
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
}

/** Presses `entry` and keeps the pointer down. The caller releases it with `page.mouse.up`. */
export async function holdEntry(page: Page, entry: Locator): Promise<void> {
  await entry.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
}

export async function dragEntry(page: Page, entry: Locator, target: Locator): Promise<void> {
  await holdEntry(page, entry);
  await movePointerTo(page, target);
  await page.mouse.up();
}
