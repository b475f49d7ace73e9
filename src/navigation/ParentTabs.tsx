import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { UnreadMessagesContext, useUnreadMessages } from '../features/chat/unreadMessages';
import { useApprovedMemberships } from '../features/parent/overview/overviewHooks';
import {
  OverviewLoaderContext,
  useOverviewLoader,
} from '../features/parent/overview/useOverviewLoader';
import { ParentChatScreen } from '../features/parent/ParentChatScreen';
import { ParentHomeScreen } from '../features/parent/ParentHomeScreen';
import { ParentInvoicesScreen } from '../features/parent/ParentInvoicesScreen';
import { useIsOnline } from '../store/environmentHooks';
import { createTabOptions, TAB_SCREEN_OPTIONS, TabBar } from './TabBar';
import type { ParentTabParams } from './types';

const Tabs = createBottomTabNavigator<ParentTabParams>();

/** The parent's shell. It keeps the overview and the unread messages current for every screen. */
export function ParentTabs(): ReactElement {
  const memberships = useApprovedMemberships();
  const overviewLoader = useOverviewLoader(memberships);
  const unreadMessages = useUnreadMessages(memberships, 'parent');
  const isOnline = useIsOnline();
  // A parent cannot listen to the studio's settings or plan, so opening a tab reloads them.
  const reloadListeners = isOnline ? { tabPress: overviewLoader.loadOverview } : undefined;
  return (
    <OverviewLoaderContext value={overviewLoader}>
      <UnreadMessagesContext value={unreadMessages}>
        <Tabs.Navigator
          screenOptions={TAB_SCREEN_OPTIONS}
          tabBar={(props) => <TabBar {...props} />}
        >
          <Tabs.Screen
            name="ParentHome"
            component={ParentHomeScreen}
            options={createTabOptions('Home', 'home')}
            listeners={reloadListeners}
          />
          <Tabs.Screen
            name="ParentInvoices"
            component={ParentInvoicesScreen}
            options={createTabOptions('Invoices', 'receipt-long')}
            listeners={reloadListeners}
          />
          <Tabs.Screen
            name="ParentChat"
            component={ParentChatScreen}
            options={createTabOptions('Chat', 'forum', unreadMessages.length)}
          />
        </Tabs.Navigator>
      </UnreadMessagesContext>
    </OverviewLoaderContext>
  );
}
