import { useEffect, useState } from 'react';
import {
  appendEarlierPage,
  mergeLatestPage,
  MESSAGE_PAGE_SIZE,
} from '../../../domain/chat/messageHistory';
import type { MessageHistory } from '../../../domain/chat/messageHistory';
import type { Message } from '../../../domain/records/message';
import { useServerAction } from '../../components/useServerAction';
import type { ThreadAddress } from '../../services/backend';
import { useServices } from '../../store/StoresProvider';
import { RetryingSubscription } from '../../sync/retryingSubscription';

export interface MessageHistoryState {
  /** Null until the newest page has loaded. */
  history: MessageHistory | null;
  /** Whether the listener has failed and is waiting to subscribe again. */
  isDisconnected: boolean;
  loadEarlierPage(): void;
  hasEarlierPageFailed: boolean;
}

/** Listens to the newest page and fetches earlier ones on request. The thread must not change. */
export function useMessageHistory({ teacherId, familyId }: ThreadAddress): MessageHistoryState {
  const { chat } = useServices();
  const [history, setHistory] = useState<MessageHistory | null>(null);
  const [isDisconnected, setIsDisconnected] = useState(false);
  const { runAction, errorMessage } = useServerAction();

  useEffect(() => {
    const subscription = new RetryingSubscription<Message[]>(
      (observer) => chat.watchLatestMessages({ teacherId, familyId }, MESSAGE_PAGE_SIZE, observer),
      {
        onValue(latestPage) {
          setHistory((previous) => mergeLatestPage(previous, latestPage));
          setIsDisconnected(false);
        },
        onError: () => setIsDisconnected(true),
      },
    );
    subscription.start();
    return () => subscription.stop();
  }, [chat, teacherId, familyId]);

  function loadEarlierPage(): void {
    const cursor = history?.messages.at(-1);
    if (!cursor || !history?.hasEarlierMessages) return;
    void runAction(async () => {
      const thread = { teacherId, familyId };
      const page = await chat.fetchEarlierMessages(thread, cursor, MESSAGE_PAGE_SIZE);
      setHistory((previous) => previous && appendEarlierPage(previous, cursor, page));
    });
  }

  return { history, isDisconnected, loadEarlierPage, hasEarlierPageFailed: errorMessage !== null };
}
