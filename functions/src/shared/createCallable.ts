import { HttpsError, onCall } from 'firebase-functions/https';
import type {
  CallableFunction,
  CallableOptions,
  CallableRequest,
  HttpsFunction,
} from 'firebase-functions/https';
import * as z from 'zod/mini';
import type { Callable } from '../../../domain/api/callable';

export interface Caller {
  uid: string;
  email: string | null;
  /** When the caller last entered their password, in epoch milliseconds. */
  authenticatedAt: number;
}

type CloudCallable<Response> = CallableFunction<unknown, Promise<Response>>;

/** Functions keyed by their deployed name. */
export type CloudFunctions = Record<string, HttpsFunction>;

/** Creates the function for `callable`. `handler` runs only for a signed-in caller and a valid request. */
export function createCallable<Request, Response>(
  callable: Callable<Request, Response>,
  handler: (request: Request, caller: Caller) => Promise<Response>,
  options: CallableOptions = {},
): CloudCallable<Response> {
  return onCall(getOptions(callable, options), async ({ auth, data }) => {
    const caller = requireCaller(auth);
    return handler(parseRequest(callable, data), caller);
  });
}

/** Creates a function for `callable` that also serves signed-out clients. */
export function createPublicCallable<Request, Response>(
  callable: Callable<Request, Response>,
  handler: (request: Request) => Promise<Response>,
): CloudCallable<Response> {
  return onCall(getOptions(callable), async ({ data }) => handler(parseRequest(callable, data)));
}

function getOptions(
  { timeoutSeconds }: Callable<unknown, unknown>,
  options: CallableOptions = {},
): CallableOptions {
  return timeoutSeconds === undefined ? options : { ...options, timeoutSeconds };
}

function requireCaller(auth: CallableRequest['auth']): Caller {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  const { uid, token } = auth;
  return { uid, email: token.email ?? null, authenticatedAt: token.auth_time * 1000 };
}

function parseRequest<Request>(callable: Callable<Request, unknown>, data: unknown): Request {
  const result = callable.requestSchema.safeParse(data);
  if (result.success) return result.data;
  throw new HttpsError(
    'invalid-argument',
    `Invalid ${callable.name} request: ${z.prettifyError(result.error)}`,
  );
}
