import { createStudioCallable } from '../../domain/api/studio';
import type { Role } from '../../domain/records/user';
import type { AuthUser } from '../services/backend';
import { ServiceError } from '../services/serviceError';
import type { Services } from '../services/services';
import type { Session, SessionActions } from './session';
import type { SessionController } from './sessionController';
import { waitForState } from './waitForState';

const PROFILE_TIMEOUT_MS = 20_000;

export function createSessionActions(
  { auth, functions, region }: Pick<Services, 'auth' | 'functions' | 'region'>,
  controller: SessionController,
): SessionActions {
  async function waitForSession(isDone: (session: Session) => boolean): Promise<void> {
    await waitForState(controller.state, isDone, PROFILE_TIMEOUT_MS);
  }

  function waitForUser({ uid }: AuthUser): Promise<void> {
    return waitForSession(
      (session) =>
        'user' in session &&
        session.user.uid === uid &&
        !('isExpired' in session && session.isExpired),
    );
  }

  function getUser(): AuthUser {
    const session = controller.state.getState();
    if (!('user' in session)) throw new ServiceError('unauthenticated');
    return session.user;
  }

  function rememberSignUp(email: string, role: Role, studioName: string): Promise<void> {
    return controller
      .rememberSignUp({ email: email.trim().toLowerCase(), role, studioName })
      .catch(throwDeviceError);
  }

  async function createStudio(studioName: string): Promise<void> {
    const { currency, timeZone, locale } = region;
    await functions.callFunction(createStudioCallable, { studioName, currency, timeZone, locale });
    await waitForSession(({ status }) => status === 'teacher');
  }

  return {
    async signIn(email, password) {
      await waitForUser(await auth.signIn(email, password));
    },

    async signUpTeacher({ email, password, studioName }) {
      await rememberSignUp(email, 'teacher', studioName);
      await controller.setIsSetupHidden(true);
      try {
        await auth.signUp(email, password);
        await createStudio(studioName);
      } finally {
        await controller.setIsSetupHidden(false);
      }
    },

    async signUpParent({ email, password }) {
      await rememberSignUp(email, 'parent', '');
      await waitForUser(await auth.signUp(email, password));
    },

    async completeStudioSetup(studioName) {
      await rememberSignUp(getUser().email, 'teacher', studioName);
      await createStudio(studioName);
    },

    sendPasswordReset(email) {
      return auth.sendPasswordReset(email);
    },

    async renewSignIn(password) {
      await waitForUser(await auth.signIn(getUser().email, password));
    },

    signOut() {
      return controller.signOut().catch(throwDeviceError);
    },
  };
}

function throwDeviceError(cause: unknown): never {
  throw cause instanceof ServiceError ? cause : new ServiceError('unknown', { cause });
}
