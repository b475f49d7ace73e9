import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StudioOverview } from '../../../domain/families/overview';
import { Banner, Chip, HeaderBar, TabScreen } from '../../components/ui';
import { spacing } from '../../theme';
import { ThreadScreen } from '../chat/ThreadScreen';
import { UnreadMessagesContext } from '../chat/unreadMessages';
import { SyncBanner } from '../sync/SyncBanner';
import { NoStudioState } from './overview/NoStudioState';
import { useStudioOverviews } from './overview/overviewHooks';
import { useOverviewStatus } from './overview/useOverviewLoader';

export function ParentChatScreen(): ReactElement {
  const studios = useStudioOverviews();
  const { loadOverview } = useOverviewStatus();
  const [selectedTeacherId, setSelectedTeacherId] = useState<string | null>(null);
  const studio = studios.find(({ teacherId }) => teacherId === selectedTeacherId) ?? studios[0];

  if (!studio) {
    return (
      <TabScreen title="Chat">
        <SyncBanner />
        <NoStudioState />
      </TabScreen>
    );
  }

  const { teacherId, familyId, studioName, timeZone, isPlanPaid } = studio;
  const header =
    studios.length === 1 ? (
      <HeaderBar title={studioName} />
    ) : (
      <>
        <HeaderBar title="Chat" />
        <StudioSwitcher studios={studios} selectedStudio={studio} onSelect={setSelectedTeacherId} />
      </>
    );
  return (
    <ThreadScreen
      key={`${teacherId}/${familyId}`}
      thread={{ teacherId, familyId }}
      role="parent"
      partnerName={studioName}
      timeZone={timeZone}
      header={header}
      // A parent cannot listen to the plan, so a refused message is the first sign that it ended.
      onSendFailed={loadOverview}
      readOnlyNotice={
        isPlanPaid ? null : (
          <Banner tone="neutral" icon="lock" message={describePausedChat(studio)} />
        )
      }
    />
  );
}

function describePausedChat({ contactEmail, contactPhone }: StudioOverview): string {
  const contact = contactEmail ?? contactPhone;
  const contactHint = contact
    ? `Reach your teacher at ${contact}.`
    : 'You can still read your messages.';
  return `Chat is paused for this studio. ${contactHint}`;
}

interface StudioSwitcherProps {
  studios: readonly StudioOverview[];
  selectedStudio: StudioOverview;
  onSelect(teacherId: string): void;
}

function StudioSwitcher({ studios, selectedStudio, onSelect }: StudioSwitcherProps): ReactElement {
  const unreadMessages = useContext(UnreadMessagesContext);
  return (
    <View style={styles.switcher}>
      {studios.map((studio) => {
        const unreadCount = unreadMessages.filter(
          ({ familyId }) => familyId === studio.familyId,
        ).length;
        return (
          <Chip
            key={studio.teacherId}
            label={
              unreadCount > 0 ? `${unreadCount} new · ${studio.studioName}` : studio.studioName
            }
            isSelected={studio === selectedStudio}
            onPress={() => onSelect(studio.teacherId)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
