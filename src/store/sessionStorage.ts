import * as z from 'zod/mini';
import { userProfileSchema } from '../../domain/records/user';
import type { KeyValueStorage } from '../services/device';
import type { Services } from '../services/services';
import {
  APP_KEY_PREFIX,
  listKeys,
  parseRow,
  removeRows,
  serializeRow,
} from '../sync/storageFormat';

const SESSION_KEY = `${APP_KEY_PREFIX}session`;

const storedSessionSchema = z.object({
  account: z.nullable(
    z.object({
      user: z.object({ uid: z.string(), email: z.string() }),
      profile: z.nullable(userProfileSchema),
    }),
  ),
  signUp: z.nullable(
    z.object({ email: z.string(), role: z.enum(['teacher', 'parent']), studioName: z.string() }),
  ),
  /** Set before the device is cleared, so that the next launch finishes an interrupted sign-out. */
  isSigningOut: z.boolean(),
});

type StoredSession = z.infer<typeof storedSessionSchema>;
export type Account = NonNullable<StoredSession['account']>;
export type SignUp = NonNullable<StoredSession['signUp']>;

export const EMPTY_SESSION: StoredSession = { account: null, signUp: null, isSigningOut: false };

/** An unreadable row counts as empty. Auth then restores the user, whose data is under other keys. */
export async function readSession(storage: KeyValueStorage): Promise<StoredSession> {
  const row = await storage.getItem(SESSION_KEY).catch(() => null);
  return storedSessionSchema.safeParse(parseRow(row)).data ?? EMPTY_SESSION;
}

export function writeSession(storage: KeyValueStorage, session: StoredSession): Promise<void> {
  return storage.setItem(SESSION_KEY, serializeRow(session));
}

/** Removes what any account could see without signing in: reminders and shared files. */
export async function clearRemindersAndMedia({
  push,
  mediaStore,
}: Pick<Services, 'push' | 'mediaStore'>): Promise<void> {
  const reminders = await push.listScheduled();
  await Promise.all([mediaStore.clear(), ...reminders.map(({ id }) => push.cancel(id))]);
  await push.dismissDelivered();
}

/** Removes every row of the app, the session row last. */
export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await listKeys(storage, APP_KEY_PREFIX);
  await removeRows(
    storage,
    keys.filter((key) => key !== SESSION_KEY),
  );
  await removeRows(storage, [SESSION_KEY]);
}
