import { messageSchema } from '../../../domain/records/message';
import { isPlanPaid } from '../../../domain/studio/plan';
import type { ChatService } from '../../../src/services/backend';
import { ServiceError } from '../../../src/services/serviceError';
import type { MemoryConnection } from './connection';

interface Scope {
  teacherId: string;
  familyId?: string;
}

export function createMemoryChat(connection: MemoryConnection): ChatService {
  const { server } = connection;
  const canRead = ({ teacherId, familyId }: Scope) => connection.canReadFamily(teacherId, familyId);
  const listMessages = ({ teacherId, familyId }: Scope) =>
    server.listMessages(teacherId).filter((message) => !familyId || message.familyId === familyId);

  return {
    watchLatestMessages: (thread, messageCount, observer) =>
      connection.watchValue(
        () => canRead(thread),
        observer,
        () => listMessages(thread).slice(0, messageCount),
      ),

    async fetchEarlierMessages(thread, oldestMessage, messageCount) {
      connection.assertOnline();
      if (!canRead(thread)) throw new ServiceError('refused');
      const messages = listMessages(thread);
      const startIndex = messages.findIndex(({ id }) => id === oldestMessage.id) + 1;
      const page = messages.slice(startIndex, startIndex + messageCount);
      server.readCount += Math.max(page.length, 1);
      return page;
    },

    watchUnreadMessages: (scope, readerRole, observer) =>
      connection.watchValue(
        () => canRead(scope),
        observer,
        () =>
          listMessages(scope).filter(
            ({ senderRole, readAt }) => senderRole !== readerRole && readAt === null,
          ),
      ),

    async sendMessage(thread, draft) {
      await connection.waitUntilOnline();
      const { teacherId, familyId } = thread;
      const sentAt = server.getTimestamp();
      const message = messageSchema.safeParse({ ...draft, familyId, sentAt, readAt: null }).data;
      const teacher = server.getRecord(teacherId, 'teachers', teacherId);
      const callerRole = connection.user?.uid === teacherId ? 'teacher' : 'parent';
      const isAllowed =
        canRead(thread) &&
        draft.senderRole === callerRole &&
        server.getRecord(teacherId, 'families', familyId)?.status === 'approved';
      if (!message || !isAllowed || !teacher || !isPlanPaid(teacher, sentAt)) {
        throw new ServiceError('refused');
      }
      server.writeCount += 1;
      server.setMessages(teacherId, [message]);
    },
  };
}
