import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { listMembershipNotices } from '../../../../domain/families/membershipNotices';
import { Banner } from '../../../components/ui';
import { useDeviceValue } from '../../../store/deviceValueHooks';
import { NOTICE_CONTENT } from '../overview/noticeContent';
import { useApprovedMemberships, useMemberships } from '../overview/overviewHooks';

const noticeIdsSchema = z.array(z.string());

export function MembershipBanners(): ReactElement {
  const [storedIds, setDismissedIds] = useDeviceValue(
    'dismissedMembershipNotices',
    noticeIdsSchema,
  );
  const dismissedIds = storedIds ?? [];
  const isApproved = useApprovedMemberships().length > 0;
  // Without an approved studio, `NoStudioState` shows the first notice.
  const notices = listMembershipNotices(useMemberships())
    .slice(isApproved ? 0 : 1)
    .filter(({ id }) => !dismissedIds.includes(id));

  return (
    <>
      {notices.map(({ id, kind, studioName }) => {
        const { icon, tone, formatMessage } = NOTICE_CONTENT[kind];
        const dismissAction = {
          label: 'Dismiss',
          onPress: () => setDismissedIds([...dismissedIds, id]),
        };
        return (
          <Banner
            key={id}
            icon={icon}
            tone={tone}
            message={formatMessage(studioName)}
            action={kind === 'pending' ? undefined : dismissAction}
          />
        );
      })}
    </>
  );
}
