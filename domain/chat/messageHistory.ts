import { MILLISECONDS_PER_MINUTE } from '../dates/time';
import type { Message } from '../records/message';

export const MESSAGE_PAGE_SIZE = 30;

const MAX_GROUP_INTERVAL_MS = 5 * MILLISECONDS_PER_MINUTE;

/** The loaded part of a thread. */
export interface MessageHistory {
  /** Newest first and contiguous: no message between the first and the last is missing. */
  messages: readonly Message[];
  hasEarlierMessages: boolean;
}

/**
 * Puts the thread's newest page in front of `history`. If the two do not overlap, messages may lie
 * between them, so the history restarts from `latestPage`.
 */
export function mergeLatestPage(
  history: MessageHistory | null,
  latestPage: readonly Message[],
): MessageHistory {
  const oldestId = latestPage.at(-1)?.id;
  const overlapIndex = history?.messages.findIndex(({ id }) => id === oldestId) ?? -1;
  if (!history || overlapIndex === -1) {
    return { messages: latestPage, hasEarlierMessages: latestPage.length === MESSAGE_PAGE_SIZE };
  }
  return { ...history, messages: [...latestPage, ...history.messages.slice(overlapIndex + 1)] };
}

/** Appends the page that precedes `cursor`, unless `history` no longer ends at `cursor`. */
export function appendEarlierPage(
  history: MessageHistory,
  cursor: Message,
  earlierPage: readonly Message[],
): MessageHistory {
  if (history.messages.at(-1)?.id !== cursor.id) return history;
  return {
    messages: [...history.messages, ...earlierPage],
    hasEarlierMessages: earlierPage.length === MESSAGE_PAGE_SIZE,
  };
}

/** Returns whether `nextMessage` follows `message` from the same sender within five minutes. */
export function isGroupContinued(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage?.senderRole === message.senderRole &&
    nextMessage.sentAt - message.sentAt <= MAX_GROUP_INTERVAL_MS
  );
}
