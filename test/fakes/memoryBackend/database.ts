import type { DatabaseService, PulledRecord } from '../../../src/services/backend';
import { ServiceError } from '../../../src/services/serviceError';
import type { MemoryConnection } from './connection';

/** Values cross the fake network as JSON, so the client never shares an object with the server. */
function copyValue<Value>(value: Value) {
  return JSON.parse(JSON.stringify(value)) as Value;
}

export function createMemoryDatabase(connection: MemoryConnection): DatabaseService {
  const { server } = connection;
  const isSignedInAs = (uid: string) => connection.user?.uid === uid;

  return {
    watchUserProfile: (uid, observer) =>
      connection.watchValue(
        () => isSignedInAs(uid),
        observer,
        () => server.getProfile(uid),
      ),

    watchCollection(teacherId, collection, afterSyncedAt, observer) {
      // The server replaces an entry on each write.
      const reportedEntries = new WeakSet<PulledRecord>();
      return connection.watchServer(
        () => isSignedInAs(teacherId),
        observer,
        (isFirstPoll) => {
          const entries = server
            .listChanges(teacherId, collection, afterSyncedAt)
            .filter((entry) => !reportedEntries.has(entry));
          if (entries.length === 0 && !isFirstPoll) return;
          for (const entry of entries) reportedEntries.add(entry);
          // Firestore bills one read for an empty result.
          server.readCount += Math.max(entries.length, 1);
          observer.onValue(copyValue(entries));
        },
      );
    },

    async pushWrites(teacherId, writes, editId, billedStudentId) {
      await connection.waitUntilOnline();
      if (!isSignedInAs(teacherId)) return 'deferred';
      const isCommitted = server.commitEdit(teacherId, copyValue(writes), editId, billedStudentId);
      return isCommitted ? 'committed' : 'refused';
    },

    async fetchCommitTime(teacherId, editId) {
      if (connection.requireUser().uid !== teacherId) throw new ServiceError('refused');
      server.readCount += 1;
      return server.getReceipt(teacherId, editId)?.syncedAt ?? null;
    },

    watchStudentChanges(teacherId, studentId, observer) {
      const getStudent = () => server.getRecord(teacherId, 'students', studentId);
      return connection.watchValue(
        () => connection.canReadFamily(teacherId, getStudent()?.familyId),
        { onValue: () => observer.onValue(), onError: (error) => observer.onError(error) },
        () => {
          const { occurrences, invoices } = server.listRecords(teacherId);
          const records = [...occurrences, ...invoices, ...server.listReceipts(teacherId)];
          return [getStudent(), records.filter((record) => record.studentId === studentId)];
        },
      );
    },

    reconnect: async () => undefined,
  };
}
