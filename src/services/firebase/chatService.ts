import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type {
  CollectionReference,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
} from 'firebase/firestore';
import { messageSchema } from '../../../domain/records/message';
import type { Message } from '../../../domain/records/message';
import type { ChatService, Observer, ThreadAddress } from '../backend';
import type { Unsubscribe } from '../serviceError';
import { getFirebaseErrorCode, mapErrors } from './errors';
import type { FirestoreConnection } from './firestoreConnection';
import { parseDocuments } from './parseDocuments';
import { getCollectionRef } from './references';
import { mapObserver, ServerSnapshots } from './serverSnapshots';

export function createChatService(connection: FirestoreConnection): ChatService {
  const snapshots = new ServerSnapshots();

  function getMessagesRef(teacherId: string): CollectionReference {
    return getCollectionRef(connection.firestore, teacherId, 'messages');
  }

  function createPageQuery({ teacherId, familyId }: ThreadAddress, messageCount: number): Query {
    return query(
      getMessagesRef(teacherId),
      where('familyId', '==', familyId),
      orderBy('sentAt', 'desc'),
      limit(messageCount),
    );
  }

  function watchMessages(messagesQuery: Query, observer: Observer<Message[]>): Unsubscribe {
    return snapshots.watchQuery(
      messagesQuery,
      mapObserver(observer, ({ documents }) => parseDocuments(documents, parseMessage)),
    );
  }

  return {
    watchLatestMessages: (thread, messageCount, observer) =>
      watchMessages(createPageQuery(thread, messageCount), observer),

    fetchEarlierMessages: (thread, oldestMessage, messageCount) =>
      mapErrors(async () => {
        // `Message.sentAt` is rounded to milliseconds, so the stored document is the cursor.
        const cursor = await getDocFromServer(
          doc(getMessagesRef(thread.teacherId), oldestMessage.id),
        );
        const pageQuery = query(createPageQuery(thread, messageCount), startAfter(cursor));
        return parseDocuments((await getDocsFromServer(pageQuery)).docs, parseMessage);
      }),

    watchUnreadMessages({ teacherId, familyId }, readerRole, observer) {
      const unreadQuery = query(
        getMessagesRef(teacherId),
        where('senderRole', '==', readerRole === 'teacher' ? 'parent' : 'teacher'),
        where('readAt', '==', null),
        ...(familyId === undefined ? [] : [where('familyId', '==', familyId)]),
      );
      return watchMessages(unreadQuery, observer);
    },

    sendMessage: ({ teacherId, familyId }, { id, senderRole, body }) =>
      mapErrors(() =>
        createMessage(doc(getMessagesRef(teacherId), id), { familyId, senderRole, body }),
      ),
  };
}

async function createMessage(
  ref: DocumentReference,
  fields: Pick<Message, 'familyId' | 'senderRole' | 'body'>,
): Promise<void> {
  const data = { ...fields, sentAt: serverTimestamp(), readAt: null };
  try {
    // A transaction fails while offline, where `setDoc` would send the message at some later time.
    await runTransaction(ref.firestore, async (transaction) => transaction.set(ref, data), {
      maxAttempts: 1,
    });
  } catch (error) {
    if (getFirebaseErrorCode(error) !== 'permission-denied') throw error;
    // The rules deny a retry of a message that did arrive, because it is an update.
    if ((await getDocFromServer(ref)).get('body') !== fields.body) throw error;
  }
}

function parseMessage(document: QueryDocumentSnapshot): Message {
  const { sentAt, readAt, ...fields } = document.data();
  return messageSchema.parse({
    ...fields,
    id: document.id,
    sentAt: toMilliseconds(sentAt),
    readAt: toMilliseconds(readAt),
  });
}

function toMilliseconds(value: unknown): number | null {
  return value instanceof Timestamp ? Math.floor(value.toMillis()) : null;
}
