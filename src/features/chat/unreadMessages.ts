import { createContext, useEffect, useMemo, useState } from 'react';
import type { Message } from '../../../domain/records/message';
import type { Role } from '../../../domain/records/user';
import { startSubscriptions } from '../../store/startSubscriptions';
import { useServices } from '../../store/StoresProvider';

/** A teacher omits `familyId` to cover every thread of the studio. */
interface UnreadScope {
  teacherId: string;
  familyId?: string;
}

/** Each tab navigator provides the result of its listeners, so that its screens start none. */
export const UnreadMessagesContext = createContext<readonly Message[]>([]);

/** Listens once per studio to the unread messages for `readerRole`. `scopes` must be memoized. */
export function useUnreadMessages(scopes: readonly UnreadScope[], readerRole: Role): Message[] {
  const { chat } = useServices();
  const [messagesByTeacherId, setMessagesByTeacherId] = useState<Record<string, Message[]>>({});

  useEffect(
    () =>
      startSubscriptions<UnreadScope, Message[]>(
        scopes,
        (scope, observer) => chat.watchUnreadMessages(scope, readerRole, observer),
        (messages, { teacherId }) =>
          setMessagesByTeacherId((previous) => ({ ...previous, [teacherId]: messages })),
      ),
    [chat, scopes, readerRole],
  );

  return useMemo(
    () => scopes.flatMap(({ teacherId }) => messagesByTeacherId[teacherId] ?? []),
    [scopes, messagesByTeacherId],
  );
}
