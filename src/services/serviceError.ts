export type Unsubscribe = () => void;

export type ServiceErrorCode =
  | 'offline'
  | 'invalidCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'throttled'
  | 'unauthenticated'
  /** The server refused the request with a user-facing message. */
  | 'refused'
  | 'unknown';

const DEFAULT_MESSAGES: Record<ServiceErrorCode, string> = {
  offline: 'You’re offline. Check your connection and try again.',
  invalidCredentials: 'That email and password don’t match.',
  emailInUse: 'That email already has an account. Sign in instead.',
  invalidEmail: 'That doesn’t look like an email address.',
  weakPassword: 'Choose a longer password.',
  throttled: 'Too many attempts. Wait a few minutes and try again.',
  unauthenticated: 'Sign in again to continue.',
  refused: 'That isn’t allowed.',
  unknown: 'Something went wrong. Please try again.',
};

/** A failed call to an external service. `message` is written for the user. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly code: ServiceErrorCode,
    options: { message?: string; cause?: unknown } = {},
  ) {
    super(options.message ?? DEFAULT_MESSAGES[code], { cause: options.cause });
  }
}
