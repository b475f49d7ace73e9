import type * as z from 'zod/mini';

/** The contract of one callable Cloud Function, shared by the app and the function. */
export interface Callable<Request, Response> {
  name: string;
  requestSchema: z.ZodMiniType<Request>;
  responseSchema: z.ZodMiniType<Response>;
  /** Applies to the client and the function. The default is 60. */
  timeoutSeconds?: number;
}

/** Infers the request and response types of `callable` from its schemas. */
export function defineCallable<Request, Response>(
  callable: Callable<Request, Response>,
): Callable<Request, Response> {
  return callable;
}
