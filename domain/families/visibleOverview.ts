import { sumBy } from '../lists';
import type { UserProfile } from '../records/user';
import type { StudioOverview } from './overview';

/** Android cannot read an AsyncStorage row above 2 MB. */
export const MAX_STORED_OVERVIEW_BYTES = 1_500_000;

/** Keeps the studios and children that `memberships` still grants, and sums their balances again. */
export function filterStudiosByAccess(
  studios: readonly StudioOverview[],
  memberships: UserProfile['memberships'],
): StudioOverview[] {
  return studios.flatMap((studio) => {
    const membership = memberships[studio.teacherId];
    if (membership?.status !== 'approved' || membership.familyId !== studio.familyId) return [];
    const children = studio.children.filter(({ id }) => membership.studentIds.includes(id));
    return [{ ...studio, children, balance: sumBy(children, ({ balance }) => balance) }];
  });
}

/** Drops each child's oldest notes and invoices until `studios` fits `MAX_STORED_OVERVIEW_BYTES`. */
export function limitOverviewSize(studios: StudioOverview[]): StudioOverview[] {
  const children = studios.flatMap((studio) => studio.children);
  let entryCount = Math.max(
    0,
    ...children.flatMap(({ notes, invoices }) => [notes.length, invoices.length]),
  );
  let limitedStudios = studios;
  while (entryCount > 0 && countJsonBytes(limitedStudios) > MAX_STORED_OVERVIEW_BYTES) {
    entryCount = Math.floor(entryCount / 2);
    limitedStudios = studios.map((studio) => truncateHistories(studio, entryCount));
  }
  return limitedStudios;
}

function truncateHistories(studio: StudioOverview, entryCount: number): StudioOverview {
  const children = studio.children.map((child) => ({
    ...child,
    notes: child.notes.slice(0, entryCount),
    hasEarlierNotes: child.hasEarlierNotes || child.notes.length > entryCount,
    invoices: child.invoices.slice(0, entryCount),
  }));
  return { ...studio, children };
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
