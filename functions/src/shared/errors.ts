import { HttpsError } from 'firebase-functions/https';
import type { FunctionsErrorCode } from 'firebase-functions/https';
import type { UserErrorDetails } from '../../../domain/api/errorDetails';

/** The app receives `ServiceError` code `refused` and shows `userMessage`. */
export function createRefusedError(userMessage: string): HttpsError {
  return createUserError('failed-precondition', userMessage);
}

/** Like `createRefusedError`, for a caller who lacks the role, plan or membership. */
export function createForbiddenError(userMessage: string): HttpsError {
  return createUserError('permission-denied', userMessage);
}

/** The app receives `ServiceError` code `throttled` and shows `userMessage`. */
export function createThrottledError(userMessage: string): HttpsError {
  return createUserError('resource-exhausted', userMessage);
}

function createUserError(code: FunctionsErrorCode, userMessage: string): HttpsError {
  return new HttpsError(code, userMessage, { userMessage } satisfies UserErrorDetails);
}
