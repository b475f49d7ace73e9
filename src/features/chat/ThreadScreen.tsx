import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native';
import type { Message } from '../../../domain/records/message';
import type { Role } from '../../../domain/records/user';
import { Banner, Divider, Screen } from '../../components/ui';
import type { ThreadAddress } from '../../services/backend';
import { useSupportedTimeZone } from '../../store/useZonedNow';
import { spacing } from '../../theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useMarkThreadRead } from './useMarkThreadRead';
import { useMessageHistory } from './useMessageHistory';

interface ThreadScreenProps {
  /** Must not change while mounted; callers set `key`. */
  thread: ThreadAddress;
  role: Role;
  partnerName: string;
  timeZone: string;
  header: ReactNode;
  /** Replaces the composer. */
  readOnlyNotice: ReactElement | null;
  onSendFailed?(): void;
}

/** One family's conversation, for either role. */
export function ThreadScreen(props: ThreadScreenProps): ReactElement {
  const { thread, role, partnerName, header, readOnlyNotice, onSendFailed } = props;
  const timeZone = useSupportedTimeZone(props.timeZone);
  const state = useMessageHistory(thread);
  const listRef = useRef<FlatList<Message>>(null);
  // Reading marks every message, so the newest received one decides for the thread.
  const newestReceived = state.history?.messages.find(({ senderRole }) => senderRole !== role);
  useMarkThreadRead(thread, newestReceived?.readAt === null ? newestReceived.id : undefined);

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        readOnlyNotice ?? (
          <Composer
            thread={thread}
            role={role}
            onSent={scrollToNewest}
            onSendFailed={onSendFailed}
          />
        )
      }
    >
      <Divider />
      {state.isDisconnected && state.history && (
        <View style={styles.banner}>
          <Banner
            tone="amber"
            icon="sync-problem"
            message="New messages aren’t loading. Reconnecting…"
          />
        </View>
      )}
      <MessageList
        state={state}
        role={role}
        partnerName={partnerName}
        timeZone={timeZone}
        listRef={listRef}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
