import type { MembershipNoticeKind } from '../../../../domain/families/membershipNotices';
import type { IconName } from '../../../components/ui';
import type { Tone } from '../../../theme';

interface NoticeContent {
  icon: IconName;
  tone: Tone;
  title: string;
  formatMessage(studioName: string): string;
}

export const NOTICE_CONTENT: Record<MembershipNoticeKind, NoticeContent> = {
  pending: {
    icon: 'hourglass-top',
    tone: 'amber',
    title: 'Waiting for approval',
    formatMessage: (studioName) =>
      `${studioName} has your request. Your child appears here as soon as it’s approved.`,
  },
  rejected: {
    icon: 'block',
    tone: 'red',
    title: 'Request not approved',
    formatMessage: (studioName) =>
      `${studioName} didn’t approve your request. If that’s a mistake, ask your teacher for a new code.`,
  },
  removed: {
    icon: 'lock',
    tone: 'neutral',
    title: 'Your access has ended',
    formatMessage: (studioName) =>
      `You no longer have access to ${studioName}. Ask your teacher for a new code to join again.`,
  },
};
