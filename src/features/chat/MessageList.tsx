import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { isGroupContinued } from '../../../domain/chat/messageHistory';
import type { Message } from '../../../domain/records/message';
import type { Role } from '../../../domain/records/user';
import { Button, EmptyState, ErrorState, LoadingState } from '../../components/ui';
import { useIsOnline } from '../../store/environmentHooks';
import { useZonedNow } from '../../store/useZonedNow';
import { spacing, useTheme } from '../../theme';
import { MessageRow } from './MessageRow';
import type { MessageHistoryState } from './useMessageHistory';

/** A new message scrolls into view only if the user is near the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  state: MessageHistoryState;
  role: Role;
  partnerName: string;
  timeZone: string;
  listRef: Ref<FlatList<Message>>;
}

export function MessageList(props: MessageListProps): ReactElement {
  const { state, role, partnerName, timeZone, listRef } = props;
  const { history, loadEarlierPage } = state;
  const today = useZonedNow(timeZone).date;

  if (!history || history.messages.length === 0) {
    // A scroll view lets a tap or a drag close the keyboard, which covers a parent's tab bar.
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.emptyContent}>
        <EmptyThread state={state} partnerName={partnerName} />
      </ScrollView>
    );
  }

  const { messages, hasEarlierMessages } = history;
  const newestOwnMessage = messages.find(({ senderRole }) => senderRole === role);
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          previousSentAt={messages[index + 1]?.sentAt}
          isOwn={item.senderRole === role}
          partnerName={partnerName}
          showsTime={!isGroupContinued(item, messages[index - 1])}
          showsReadState={item === newestOwnMessage}
          timeZone={timeZone}
          today={today}
        />
      )}
      onEndReached={loadEarlierPage}
      onEndReachedThreshold={1}
      ListFooterComponent={hasEarlierMessages ? <EarlierPageStatus state={state} /> : null}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      initialNumToRender={15}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyThread({
  state,
  partnerName,
}: Pick<MessageListProps, 'state' | 'partnerName'>): ReactElement {
  const isOnline = useIsOnline();
  if (state.history) {
    return (
      <EmptyState
        icon="forum"
        title="No messages yet"
        hint={`Only you and ${partnerName} can see this conversation.`}
      />
    );
  }
  if (!isOnline) {
    return (
      <ErrorState
        isOffline
        title="No connection"
        message="Messages load when you’re back online."
      />
    );
  }
  if (state.isDisconnected)
    return <ErrorState message="We’ll keep trying to load your messages." />;
  return <LoadingState message="Loading messages…" />;
}

function EarlierPageStatus({ state }: Pick<MessageListProps, 'state'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.earlierPage}>
      {state.hasEarlierPageFailed ? (
        <Button
          label="Load earlier messages"
          icon="refresh"
          variant="plain"
          size="small"
          onPress={state.loadEarlierPage}
        />
      ) : (
        <ActivityIndicator accessibilityLabel="Loading earlier messages" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  emptyContent: { flexGrow: 1 },
  earlierPage: { alignItems: 'center', justifyContent: 'center', minHeight: 56 },
});
