import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { userErrorDetailsSchema } from '../../../domain/api/errorDetails';
import { ServiceError } from '../serviceError';
import type { ServiceErrorCode } from '../serviceError';

/** Firestore's codes have no prefix. */
const SERVICE_ERROR_CODES: Record<string, ServiceErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  // Production returns the first code where the emulator returns the next two.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/missing-password': 'invalidCredentials',
  'auth/user-mismatch': 'invalidCredentials',
  'auth/user-disabled': 'refused',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'throttled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'functions/unauthenticated': 'unauthenticated',
  'functions/resource-exhausted': 'throttled',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'refused',
};

export function getFirebaseErrorCode(error: unknown): string {
  return error instanceof FirebaseError ? error.code : '';
}

export function toServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error;
  const code = SERVICE_ERROR_CODES[getFirebaseErrorCode(error)] ?? 'unknown';
  if (error instanceof FunctionsError) {
    const message = userErrorDetailsSchema.safeParse(error.details).data?.userMessage;
    if (message) {
      return new ServiceError(code === 'throttled' ? code : 'refused', { message, cause: error });
    }
    if (isNetworkFailure(error)) return new ServiceError('offline', { cause: error });
  }
  return new ServiceError(code, { cause: error });
}

/** Runs `operation` and converts its failure to a `ServiceError`. */
export async function mapErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toServiceError(error);
  }
}

/** The SDK gives a failed request the code of a crashed function. Only the HTTP status in its message differs. */
function isNetworkFailure({ code, message }: FunctionsError): boolean {
  return code === 'functions/internal' && message.endsWith('[0]');
}
