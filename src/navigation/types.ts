import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Figure } from '../../domain/billing/monthSummary';
import type { CalendarDate, Month } from '../../domain/dates/calendar';
import type { Amount } from '../../domain/money/amount';

export type TeacherTabParams = {
  Today: undefined;
  Calendar: undefined;
  Students: undefined;
  Payments: { month?: Month } | undefined;
  Families: undefined;
};

export type ParentTabParams = {
  ParentHome: undefined;
  ParentInvoices: undefined;
  ParentChat: undefined;
};

/** The session status decides which of these routes are registered. */
export type RootStackParams = {
  // Signed out
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string } | undefined;
  // Signed in without a role
  FinishSetup: undefined;
  // Teacher, until the studio has loaded
  FirstSync: undefined;
  // Teacher
  TeacherTabs: NavigatorScreenParams<TeacherTabParams> | undefined;
  DayList: { date: CalendarDate };
  DaysOff: { date?: CalendarDate; studentId?: string } | undefined;
  ExtraLessonForm: { date?: CalendarDate; studentId?: string } | undefined;
  TrialForm: { date?: CalendarDate; trialId?: string } | undefined;
  LessonDetail: { occurrenceId: string };
  LessonNotes: { occurrenceId: string; presetStatus?: 'attended' };
  MoveLesson: { occurrenceId: string };
  Timer: undefined;
  StudentCard: { studentId: string };
  /** `studentId` edits that student; each other id prefills a new student from its record. */
  StudentForm:
    | { studentId?: string; siblingId?: string; trialId?: string; enrollmentRequestId?: string }
    | undefined;
  StudentNotes: { studentId: string };
  ImportStudents: undefined;
  PaymentBreakdown: { month: Month; figure: Figure };
  /**
   * `paymentId` edits that payment. `month` is the month on the Payments tab, where saving returns.
   * `amountsByStudentId` prefills a split between the siblings of `studentId`.
   */
  PaymentForm:
    | {
        paymentId?: string;
        studentId?: string;
        month?: Month;
        amount?: Amount;
        amountsByStudentId?: Record<string, Amount>;
      }
    | undefined;
  RefundForm: { paymentId: string };
  AdjustmentForm: { adjustmentId?: string; studentId?: string; month?: Month } | undefined;
  WhoOwes: undefined;
  Statement: { studentId: string };
  Invoices: { month?: Month; studentId?: string } | undefined;
  InvoicePreview: { month: Month; studentIds: string[] };
  IncomeReport: undefined;
  IncomeMonth: { month: Month };
  Chat: { familyId: string };
  Settings: undefined;
  StudioSettings: undefined;
  InvoiceSettings: undefined;
  Subscription: undefined;
  ConflictNotices: undefined;
  // Parent
  ParentTabs: NavigatorScreenParams<ParentTabParams> | undefined;
  ChildDetail: { teacherId: string; studentId: string };
  ParentInvoice: { teacherId: string; invoiceId: string };
  ParentSettings: undefined;
  // Teacher and parent
  RenewSignIn: undefined;
  DeleteAccount: undefined;
  // Everyone except teachers
  JoinWithCode: { code?: string } | undefined;
  // Everyone
  Enrollment: { token: string };
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TeacherTabProps<Name extends keyof TeacherTabParams> = CompositeScreenProps<
  BottomTabScreenProps<TeacherTabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;

declare global {
  // React Navigation reads the parameter types of `useNavigation` from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
