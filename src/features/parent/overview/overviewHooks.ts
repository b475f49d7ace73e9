import { useMemo } from 'react';
import * as z from 'zod/mini';
import { familyOverviewSchema } from '../../../../domain/families/overview';
import type { StudioOverview } from '../../../../domain/families/overview';
import { filterStudiosByAccess } from '../../../../domain/families/visibleOverview';
import { createFormatters } from '../../../../domain/formatters';
import type { Formatters } from '../../../../domain/formatters';
import { memoizeByKey, memoizeByObject } from '../../../../domain/memoize';
import { timestampSchema } from '../../../../domain/records/fields';
import type { UserProfile } from '../../../../domain/records/user';
import type { ThreadAddress } from '../../../services/backend';
import type { RegionSettings } from '../../../services/device';
import { useDeviceValue } from '../../../store/deviceValueHooks';
import { useSession } from '../../../store/sessionHooks';
import { useServices } from '../../../store/StoresProvider';

const storedOverviewSchema = z.extend(familyOverviewSchema, { loadedAt: timestampSchema });

type StoredOverview = z.infer<typeof storedOverviewSchema>;

export interface ApprovedMembership extends ThreadAddress {
  studentIds: string[];
}

const NO_MEMBERSHIPS: UserProfile['memberships'] = {};

const getRegionFormatters = memoizeByObject((region: RegionSettings) =>
  memoizeByKey((currency: string) => createFormatters({ ...region, currency })),
);

/** Empty for the last render of a parent's screen after sign-out. */
export function useMemberships(): UserProfile['memberships'] {
  const session = useSession();
  return session.status === 'parent' ? session.profile.memberships : NO_MEMBERSHIPS;
}

export function useApprovedMemberships(): ApprovedMembership[] {
  const memberships = useMemberships();
  return useMemo(
    () =>
      Object.entries(memberships)
        .filter(([, { status }]) => status === 'approved')
        .map(([teacherId, { familyId, studentIds }]) => ({ teacherId, familyId, studentIds })),
    [memberships],
  );
}

/** The last overview that loaded. Screens show it through `useStudioOverviews`. */
export function useStoredOverview(): [
  StoredOverview | null,
  (value: StoredOverview | null) => void,
] {
  return useDeviceValue('familyOverview', storedOverviewSchema);
}

/** Returns the part of the last-loaded overview that the parent may still see. */
export function useStudioOverviews(): StudioOverview[] {
  const [overview] = useStoredOverview();
  const memberships = useMemberships();
  return useMemo(
    () => filterStudiosByAccess(overview?.studios ?? [], memberships),
    [overview, memberships],
  );
}

/** Formats in the phone's locale and the currency of `studio`. */
export function useStudioFormatters(studio: StudioOverview): Formatters {
  return getRegionFormatters(useServices().region)(studio.currency);
}
