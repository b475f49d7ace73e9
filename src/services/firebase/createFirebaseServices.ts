import type { BackendServices } from '../services';
import { createAuthService } from './authService';
import { createBilling } from './billing';
import { createChatService } from './chatService';
import type { FirebaseSdk } from './createFirebaseSdk';
import { createDatabaseService } from './databaseService';
import { createFunctionsService } from './functionsService';

export function createFirebaseServices(sdk: FirebaseSdk): BackendServices {
  return {
    auth: createAuthService(sdk),
    database: createDatabaseService(sdk),
    functions: createFunctionsService(sdk),
    chat: createChatService(sdk),
    billing: createBilling(sdk),
  };
}
