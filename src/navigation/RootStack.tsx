import type { ReactElement } from 'react';
import { FinishSetupScreen } from '../features/auth/FinishSetupScreen';
import { RenewSignInScreen } from '../features/auth/RenewSignInScreen';
import { ResetPasswordScreen } from '../features/auth/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { SignUpScreen } from '../features/auth/SignUpScreen';
import { EnrollmentScreen } from '../features/families/EnrollmentScreen';
import { JoinWithCodeScreen } from '../features/families/JoinWithCodeScreen';
import { ChildDetailScreen } from '../features/parent/ChildDetailScreen';
import { ParentInvoiceScreen } from '../features/parent/ParentInvoiceScreen';
import { ParentSettingsScreen } from '../features/parent/ParentSettingsScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { FirstSyncScreen } from '../features/sync/FirstSyncScreen';
import type { Session } from '../store/session';
import { useSession } from '../store/sessionHooks';
import { useStudioLoadState } from '../store/studioHooks';
import { ParentTabs } from './ParentTabs';
import { Stack } from './Stack';
import { renderTeacherRoutes } from './teacherRoutes';

interface RootStackProps {
  status: Exclude<Session['status'], 'loading'>;
}

/** Registers the routes that `status` allows. The first registered route is the home screen. */
export function RootStack({ status }: RootStackProps): ReactElement {
  const isStudioLoaded = useStudioLoadState() === 'ready';
  const session = useSession();
  const role = status === 'teacher' || status === 'parent' ? status : null;
  // A partly deleted account has only the screen that finishes the deletion.
  const isDeleting = 'profile' in session && session.profile.isDeleting === true;
  const activeRole = isDeleting ? null : role;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {status === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {status === 'needsSetup' && <Stack.Screen name="FinishSetup" component={FinishSetupScreen} />}
      {activeRole === 'teacher' && !isStudioLoaded && (
        <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
      )}
      {activeRole === 'teacher' && isStudioLoaded && renderTeacherRoutes()}
      {activeRole === 'parent' && (
        <>
          <Stack.Screen name="ParentTabs" component={ParentTabs} />
          <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
          <Stack.Screen name="ParentInvoice" component={ParentInvoiceScreen} />
          <Stack.Screen name="ParentSettings" component={ParentSettingsScreen} />
        </>
      )}
      {/* A change of role closes these screens; creating an account without a role does not. */}
      <Stack.Group navigationKey={role ?? 'guest'}>
        {activeRole && <Stack.Screen name="RenewSignIn" component={RenewSignInScreen} />}
        {status !== 'signedOut' && (
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        )}
        {role !== 'teacher' && <Stack.Screen name="JoinWithCode" component={JoinWithCodeScreen} />}
        <Stack.Screen name="Enrollment" component={EnrollmentScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
