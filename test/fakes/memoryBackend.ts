import type { Callable } from '../../domain/api/callable';
import { createStudioCallable } from '../../domain/api/studio';
import type { RecordLists } from '../../domain/records/collections';
import type { Membership } from '../../domain/records/user';
import type { AuthUser, Billing, FunctionsService } from '../../src/services/backend';
import { ServiceError } from '../../src/services/serviceError';
import type { ServiceErrorCode } from '../../src/services/serviceError';
import type { BackendServices } from '../../src/services/services';
import { buildTeacher } from '../builders/testStudio';
import { createMemoryAuth } from './memoryBackend/auth';
import { createMemoryChat } from './memoryBackend/chat';
import { MemoryConnection } from './memoryBackend/connection';
import { createMemoryDatabase } from './memoryBackend/database';
import { MemoryServer } from './memoryBackend/server';
import type { MemoryAccount } from './memoryBackend/server';

export const MEMORY_PASSWORD = 'test-password';

type CallableHandler<Request, Response> = (
  request: Request,
  caller: AuthUser,
) => Response | Promise<Response>;

/** One phone's connection to a `MemoryBackend`. */
export interface MemoryClient {
  services: BackendServices;
  /** Auth and Functions requests fail, pushes stay pending and listeners pause. */
  goOffline(): void;
  goOnline(): void;
  /** Signs the client out without a call from the app, as a revoked token does. */
  expireSignIn(): void;
  /** Ends every open listener with an error. */
  failListeners(code?: ServiceErrorCode): void;
}

/**
 * Auth, Firestore with its rules, and Functions, in memory. It uses no timer, so it also runs
 * under Jest's fake timers.
 *
 *     const backend = new MemoryBackend();
 *     const account = backend.seedTeacher(new TestStudio().addStudent().listRecords());
 *     const services = { ...createFakeDeviceServices(), ...backend.createClient(account).services };
 */
export class MemoryBackend extends MemoryServer {
  /** Every callable request that reached the server, in order. */
  readonly functionCalls: { name: string; request: unknown }[] = [];
  private readonly handlersByName = new Map<string, CallableHandler<never, unknown>>();

  /** `getTimestamp` is the server's clock, which decides whether a plan has expired. */
  constructor(getTimestamp: () => number = () => Date.now()) {
    super(getTimestamp);
    this.registerHandler(createStudioCallable, (settings, { uid }) => {
      const role = this.getProfile(uid)?.role;
      if (role === 'parent') throw new ServiceError('refused');
      if (!role) this.createStudio(uid, { teachers: [buildTeacher({ ...settings, id: uid })] });
      return null;
    });
  }

  /** Adds or replaces the server side of `callable`. The handler fails by throwing a `ServiceError`. */
  registerHandler<Request, Response>(
    callable: Callable<Request, Response>,
    handler: CallableHandler<Request, Response>,
  ) {
    this.handlersByName.set(callable.name, handler);
  }

  /** Creates a teacher's account and studio. The uid is the id of the teacher record. */
  seedTeacher(records: RecordLists = { teachers: [buildTeacher()] }, email?: string) {
    const uid = records.teachers![0]!.id;
    const account = this.seedAccount(email ?? `${uid}@example.com`, uid);
    this.createStudio(uid, records);
    return account;
  }

  /** Creates a parent's account. `memberships` is keyed by the teacher's uid. */
  seedParent(memberships: Record<string, Membership>, uid = 'parent') {
    const account = this.seedAccount(`${uid}@example.com`, uid);
    this.setProfile(uid, { role: 'parent', memberships });
    return account;
  }

  /** Creates a client on which `user` is already signed in, or a signed-out one. */
  createClient(user: AuthUser | null = null): MemoryClient {
    const connection = new MemoryConnection(this, user && { uid: user.uid, email: user.email });
    return {
      services: {
        auth: createMemoryAuth(connection),
        database: createMemoryDatabase(connection),
        chat: createMemoryChat(connection),
        functions: this.createFunctions(connection),
        billing: this.createBilling(connection),
      },
      goOffline: () => connection.setIsOnline(false),
      goOnline: () => connection.setIsOnline(true),
      expireSignIn: () => connection.setUser(null),
      failListeners: (code = 'unknown') => connection.failListeners(code),
    };
  }

  private seedAccount(email: string, uid: string): MemoryAccount {
    return { ...this.createAccount(email, MEMORY_PASSWORD, uid), password: MEMORY_PASSWORD };
  }

  private createStudio(uid: string, records: RecordLists) {
    this.setRecords(uid, records);
    this.setProfile(uid, { role: 'teacher', memberships: {} });
  }

  private createFunctions(connection: MemoryConnection): FunctionsService {
    return {
      callFunction: async ({ name, requestSchema, responseSchema }, request) => {
        const caller = connection.requireUser();
        const handler = this.handlersByName.get(name);
        if (!handler) throw new Error(`No handler is registered for the callable ${name}.`);
        this.functionCalls.push({ name, request });
        const parsedRequest = requestSchema.safeParse(request);
        if (!parsedRequest.success)
          throw new ServiceError('unknown', { cause: parsedRequest.error });
        return responseSchema.parse(await handler(parsedRequest.data as never, caller));
      },
      getFunctionUrl: (name) => `https://functions.example.com/${name}`,
    };
  }

  /** Behaves like production billing, where store purchases are unavailable. */
  private createBilling(connection: MemoryConnection): Billing {
    const rejectPurchase = () => Promise.reject(new ServiceError('refused'));
    return {
      priceLabel: null,
      getPlan: async () => {
        const { uid } = connection.requireUser();
        const { plan, planExpiresAt } = this.getRecord(uid, 'teachers', uid)!;
        return { plan, planExpiresAt };
      },
      purchase: rejectPurchase,
      restore: rejectPurchase,
    };
  }
}
