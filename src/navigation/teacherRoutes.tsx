import type { ReactElement } from 'react';
import { DayListScreen } from '../features/calendar/DayListScreen';
import { DaysOffScreen } from '../features/calendar/DaysOffScreen';
import { ChatScreen } from '../features/chat/ChatScreen';
import { ImportStudentsScreen } from '../features/import/ImportStudentsScreen';
import { InvoicePreviewScreen } from '../features/invoices/InvoicePreviewScreen';
import { InvoiceSettingsScreen } from '../features/invoices/InvoiceSettingsScreen';
import { InvoicesScreen } from '../features/invoices/InvoicesScreen';
import { ExtraLessonFormScreen } from '../features/lessons/ExtraLessonFormScreen';
import { LessonDetailScreen } from '../features/lessons/LessonDetailScreen';
import { LessonNotesScreen } from '../features/lessons/LessonNotesScreen';
import { MoveLessonScreen } from '../features/lessons/MoveLessonScreen';
import { AdjustmentFormScreen } from '../features/payments/AdjustmentFormScreen';
import { PaymentBreakdownScreen } from '../features/payments/PaymentBreakdownScreen';
import { PaymentFormScreen } from '../features/payments/PaymentFormScreen';
import { RefundFormScreen } from '../features/payments/RefundFormScreen';
import { StatementScreen } from '../features/payments/StatementScreen';
import { WhoOwesScreen } from '../features/payments/WhoOwesScreen';
import { IncomeMonthScreen } from '../features/reports/IncomeMonthScreen';
import { IncomeReportScreen } from '../features/reports/IncomeReportScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StudioSettingsScreen } from '../features/settings/StudioSettingsScreen';
import { StudentCardScreen } from '../features/students/StudentCardScreen';
import { StudentFormScreen } from '../features/students/StudentFormScreen';
import { StudentNotesScreen } from '../features/students/StudentNotesScreen';
import { SubscriptionScreen } from '../features/subscription/SubscriptionScreen';
import { ConflictNoticesScreen } from '../features/sync/ConflictNoticesScreen';
import { TimerBarLayout } from '../features/timer/TimerBar';
import { TimerScreen } from '../features/timer/TimerScreen';
import { TrialFormScreen } from '../features/trials/TrialFormScreen';
import { SLIDE_UP_OPTIONS, Stack } from './Stack';
import { TeacherTabs } from './TeacherTabs';

function renderTimerBarLayout({ children }: { children: ReactElement }): ReactElement {
  return <TimerBarLayout>{children}</TimerBarLayout>;
}

export function renderTeacherRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="TeacherTabs" component={TeacherTabs} />
      <Stack.Screen name="Timer" component={TimerScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Group screenLayout={renderTimerBarLayout}>
        <Stack.Screen name="DayList" component={DayListScreen} />
        <Stack.Screen name="LessonDetail" component={LessonDetailScreen} />
        <Stack.Screen name="StudentCard" component={StudentCardScreen} />
        <Stack.Screen name="StudentNotes" component={StudentNotesScreen} />
        <Stack.Screen name="ImportStudents" component={ImportStudentsScreen} />
        <Stack.Screen name="PaymentBreakdown" component={PaymentBreakdownScreen} />
        <Stack.Screen name="WhoOwes" component={WhoOwesScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
        <Stack.Screen name="Invoices" component={InvoicesScreen} />
        <Stack.Screen name="InvoicePreview" component={InvoicePreviewScreen} />
        <Stack.Screen name="IncomeReport" component={IncomeReportScreen} />
        <Stack.Screen name="IncomeMonth" component={IncomeMonthScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="ConflictNotices" component={ConflictNoticesScreen} />
        <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
          <Stack.Screen name="DaysOff" component={DaysOffScreen} />
          <Stack.Screen name="ExtraLessonForm" component={ExtraLessonFormScreen} />
          <Stack.Screen name="TrialForm" component={TrialFormScreen} />
          <Stack.Screen name="LessonNotes" component={LessonNotesScreen} />
          <Stack.Screen name="MoveLesson" component={MoveLessonScreen} />
          <Stack.Screen name="StudentForm" component={StudentFormScreen} />
          <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
          <Stack.Screen name="RefundForm" component={RefundFormScreen} />
          <Stack.Screen name="AdjustmentForm" component={AdjustmentFormScreen} />
          <Stack.Screen name="StudioSettings" component={StudioSettingsScreen} />
          <Stack.Screen name="InvoiceSettings" component={InvoiceSettingsScreen} />
        </Stack.Group>
      </Stack.Group>
    </>
  );
}
