import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ParentChatScreen } from '../features/parent/ParentChatScreen';
import { ParentHomeScreen } from '../features/parent/ParentHomeScreen';
import { ParentInvoicesScreen } from '../features/parent/ParentInvoicesScreen';
import { createTabOptions, TAB_SCREEN_OPTIONS, TabBar } from './TabBar';
import type { ParentTabParams } from './types';

const Tabs = createBottomTabNavigator<ParentTabParams>();

export function ParentTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={TAB_SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="ParentHome"
        component={ParentHomeScreen}
        options={createTabOptions('Home', 'home')}
      />
      <Tabs.Screen
        name="ParentInvoices"
        component={ParentInvoicesScreen}
        options={createTabOptions('Invoices', 'receipt-long')}
      />
      <Tabs.Screen
        name="ParentChat"
        component={ParentChatScreen}
        options={createTabOptions('Chat', 'forum')}
      />
    </Tabs.Navigator>
  );
}
