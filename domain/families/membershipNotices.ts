import type { Membership, UserProfile } from '../records/user';

export type MembershipNoticeKind = 'pending' | 'rejected' | 'removed';

/** Something that a parent is told about their access to one studio. */
interface MembershipNotice {
  /** Differs for each rejection, so that dismissing one does not hide the next. */
  id: string;
  kind: MembershipNoticeKind;
  studioName: string;
}

/** Lists the notices of every studio, pending requests first. */
export function listMembershipNotices(memberships: UserProfile['memberships']): MembershipNotice[] {
  return Object.entries(memberships)
    .flatMap(([teacherId, membership]) =>
      listNoticeKinds(membership).map((kind) => ({
        id: `${teacherId}/${kind}/${membership.lastRejectedAt}`,
        kind,
        studioName: membership.studioName,
      })),
    )
    .sort((first, second) => Number(second.kind === 'pending') - Number(first.kind === 'pending'));
}

function listNoticeKinds(membership: Membership): MembershipNoticeKind[] {
  const { status, pendingStudentCount, lastRejectedAt } = membership;
  if (status === 'rejected' || status === 'removed') return [status];
  const kinds: MembershipNoticeKind[] = [];
  if (pendingStudentCount > 0) kinds.push('pending');
  if (lastRejectedAt !== null) kinds.push('rejected');
  return kinds;
}
