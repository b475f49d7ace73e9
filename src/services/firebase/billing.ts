import { getDocFromServer } from 'firebase/firestore';
import { parseRecord } from '../../../domain/records/collections';
import type { Billing } from '../backend';
import { ServiceError } from '../serviceError';
import { requireUser } from './authService';
import type { FirebaseSdk } from './createFirebaseSdk';
import { mapErrors } from './errors';
import { getTeacherRef } from './references';

/** Reads the plan that the server holds. The app has no store billing library, so it sells nothing. */
export function createBilling({ auth, firestore }: FirebaseSdk): Billing {
  return {
    priceLabel: null,
    getPlan: () =>
      mapErrors(async () => {
        const { uid } = await requireUser(auth);
        const snapshot = await getDocFromServer(getTeacherRef(firestore, uid));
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
