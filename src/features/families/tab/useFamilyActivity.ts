import { useMemo } from 'react';
import { countPendingRequests } from '../../../../domain/families/familyList';
import type { Message } from '../../../../domain/records/message';
import { useStudioSelector } from '../../../store/studioHooks';
import { useUnreadMessages } from '../../chat/unreadMessages';

interface FamilyActivity {
  /** From approved families only: no other thread is listed. */
  unreadMessages: Message[];
  /** The unread messages and the requests that await a decision. */
  badgeCount: number;
}

/** Runs the teacher's one unread listener. A studio without approved families runs none. */
export function useFamilyActivity(): FamilyActivity {
  const teacherId = useStudioSelector(({ teacher }) => teacher.id);
  const families = useStudioSelector((studio) => studio.families);
  const requestCount = useStudioSelector(countPendingRequests);
  const approvedIds = useMemo(
    () => new Set(families.filter(({ status }) => status === 'approved').map(({ id }) => id)),
    [families],
  );
  const hasFamilies = approvedIds.size > 0;
  const scopes = useMemo(() => (hasFamilies ? [{ teacherId }] : []), [hasFamilies, teacherId]);
  const messages = useUnreadMessages(scopes, 'teacher');
  const unreadMessages = useMemo(
    () => messages.filter(({ familyId }) => approvedIds.has(familyId)),
    [messages, approvedIds],
  );
  return { unreadMessages, badgeCount: unreadMessages.length + requestCount };
}
