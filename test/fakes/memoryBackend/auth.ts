import type { AuthService, AuthUser } from '../../../src/services/backend';
import { ServiceError } from '../../../src/services/serviceError';
import type { MemoryConnection } from './connection';

export function createMemoryAuth(connection: MemoryConnection): AuthService {
  const { server } = connection;

  function verifyPassword(email: string, password: string): AuthUser {
    connection.assertOnline();
    const account = server.findAccount(email);
    if (account?.password !== password) throw new ServiceError('invalidCredentials');
    return { uid: account.uid, email: account.email };
  }

  return {
    watchUser(onUser) {
      let reportedUid: string | null | undefined;
      let isEnded = false;
      function reportUser() {
        const uid = connection.user?.uid ?? null;
        if (isEnded || uid === reportedUid) return;
        reportedUid = uid;
        onUser(connection.user);
      }
      // Like the SDK, the first report waits for the network when there is a user to restore.
      void (connection.user ? connection.waitUntilOnline() : Promise.resolve()).then(reportUser);
      const unsubscribe = connection.changes.subscribe(() => {
        if (reportedUid !== undefined || !connection.user) reportUser();
      });
      return () => {
        isEnded = true;
        unsubscribe();
      };
    },
    async signIn(email, password) {
      const user = verifyPassword(email, password);
      connection.setUser(user);
      return user;
    },
    async signUp(email, password) {
      connection.assertOnline();
      const user = server.createAccount(email, password);
      connection.setUser(user);
      return user;
    },
    async sendPasswordReset(email) {
      connection.assertOnline();
      server.passwordResetEmails.push(email);
    },
    signOut: async () => connection.setUser(null),
  };
}
