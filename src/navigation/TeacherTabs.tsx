import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { UnreadMessagesContext } from '../features/chat/unreadMessages';
import { FamiliesScreen } from '../features/families/FamiliesScreen';
import { useFamilyActivity } from '../features/families/tab/useFamilyActivity';
import { LedgerPreloader } from '../features/payments/LedgerPreloader';
import { PaymentsScreen } from '../features/payments/PaymentsScreen';
import { ReminderScheduler } from '../features/reminders/ReminderScheduler';
import { StudentsScreen } from '../features/students/StudentsScreen';
import { TimerBar } from '../features/timer/TimerBar';
import { TimerController } from '../features/timer/TimerController';
import { TodayScreen } from '../features/today/TodayScreen';
import { createTabOptions, TAB_SCREEN_OPTIONS, TabBar } from './TabBar';
import type { TeacherTabParams } from './types';

const Tabs = createBottomTabNavigator<TeacherTabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <TimerBar />
      <TabBar {...props} />
    </>
  );
}

/** The teacher's shell. It stays mounted below every teacher screen while the studio is loaded. */
export function TeacherTabs(): ReactElement {
  const { unreadMessages, badgeCount } = useFamilyActivity();
  return (
    <UnreadMessagesContext value={unreadMessages}>
      <TimerController />
      <ReminderScheduler />
      <LedgerPreloader />
      <Tabs.Navigator screenOptions={TAB_SCREEN_OPTIONS} tabBar={renderTabBar}>
        <Tabs.Screen
          name="Today"
          component={TodayScreen}
          options={createTabOptions('Today', 'home')}
        />
        <Tabs.Screen
          name="Calendar"
          component={CalendarScreen}
          options={createTabOptions('Calendar', 'calendar-month')}
        />
        <Tabs.Screen
          name="Students"
          component={StudentsScreen}
          options={createTabOptions('Students', 'people')}
        />
        <Tabs.Screen
          name="Payments"
          component={PaymentsScreen}
          options={createTabOptions('Payments', 'payments')}
        />
        <Tabs.Screen
          name="Families"
          component={FamiliesScreen}
          options={createTabOptions('Families', 'forum', badgeCount)}
        />
      </Tabs.Navigator>
    </UnreadMessagesContext>
  );
}
