import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { StudioOverview } from '../../../domain/families/overview';
import { Button, HomeScreen, SectionTitle, useContentPadding } from '../../components/ui';
import { useNow } from '../../store/environmentHooks';
import { spacing } from '../../theme';
import { getGreeting } from '../today/todayText';
import { BalanceCard } from './home/BalanceCard';
import { ChildCard } from './home/ChildCard';
import { MembershipBanners } from './home/MembershipBanners';
import { NoStudioState } from './overview/NoStudioState';
import { OverviewBanners } from './overview/OverviewBanners';
import { useStudioOverviews } from './overview/overviewHooks';
import { useRefreshControl } from './overview/useRefreshControl';
import { TimeZoneNote } from './TimeZoneNote';

export function ParentHomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const studios = useStudioOverviews();
  const { time } = useNow();
  const onlyStudio = studios.length === 1 ? studios[0] : undefined;
  return (
    <HomeScreen
      greeting={onlyStudio?.studioName ?? getGreeting(time)}
      title={studios[0]?.familyName ?? 'Your family'}
      onOpenSettings={() => navigate('ParentSettings')}
      isScrollable={false}
    >
      <HomeContent studios={studios} />
    </HomeScreen>
  );
}

function HomeContent({ studios }: { studios: readonly StudioOverview[] }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      contentContainerStyle={[useContentPadding(), styles.content]}
    >
      <OverviewBanners />
      <MembershipBanners />
      {studios.map((studio) => (
        <Fragment key={studio.teacherId}>
          {studios.length > 1 && <SectionTitle variant="group" title={studio.studioName} />}
          <BalanceCard studio={studio} />
          {studio.children.map((child) => (
            <ChildCard key={child.id} studio={studio} child={child} />
          ))}
          <TimeZoneNote timeZone={studio.timeZone} />
        </Fragment>
      ))}
      {studios.length === 0 ? (
        <NoStudioState />
      ) : (
        <Button
          label="Add a child or studio"
          icon="add"
          variant="plain"
          size="small"
          onPress={() => navigate('JoinWithCode')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
