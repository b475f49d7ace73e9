import type { Auth } from 'firebase/auth';
import { getDocFromServer } from 'firebase/firestore';
import { parseRecord } from '../../../domain/records/collections';
import type { Billing } from '../backend';
import { ServiceError } from '../serviceError';
import { mapErrors } from './errors';
import type { FirestoreConnection } from './firestoreConnection';
import { getTeacherRef } from './references';

/** Reads the plan that the server holds. The app has no store billing library, so it sells nothing. */
export function createBilling(auth: Auth, connection: FirestoreConnection): Billing {
  return {
    priceLabel: null,
    getPlan: () =>
      mapErrors(async () => {
        await auth.authStateReady();
        if (!auth.currentUser) throw new ServiceError('unauthenticated');
        const { uid } = auth.currentUser;
        const snapshot = await getDocFromServer(getTeacherRef(connection.firestore, uid));
        const { plan, planExpiresAt } = parseRecord('teachers', uid, snapshot.data() ?? {});
        return { plan, planExpiresAt };
      }),
    purchase: rejectStoreRequest,
    restore: rejectStoreRequest,
  };
}

async function rejectStoreRequest(): Promise<never> {
  throw new ServiceError('refused', {
    message: 'Store purchases aren’t available in this version.',
  });
}
