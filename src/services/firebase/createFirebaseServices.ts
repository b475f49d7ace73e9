import type { BackendServices } from '../services';
import { createAuthService } from './authService';
import { createBilling } from './billing';
import { createChatService } from './chatService';
import type { FirebaseSdk } from './createFirebaseSdk';
import { createDatabaseService } from './databaseService';
import { FirestoreConnection } from './firestoreConnection';
import { createFunctionsService } from './functionsService';

export function createFirebaseServices(sdk: FirebaseSdk): BackendServices {
  const connection = new FirestoreConnection(sdk.createFirestore);
  return {
    auth: createAuthService(sdk.auth, connection),
    database: createDatabaseService(sdk.auth, connection),
    functions: createFunctionsService(sdk),
    chat: createChatService(connection),
    billing: createBilling(sdk.auth, connection),
  };
}
