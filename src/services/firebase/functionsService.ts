import { httpsCallable } from 'firebase/functions';
import type { FunctionsService } from '../backend';
import type { FirebaseSdk } from './createFirebaseSdk';
import { mapErrors } from './errors';

const DEFAULT_TIMEOUT_SECONDS = 60;

export function createFunctionsService({ functions, functionsUrl }: FirebaseSdk): FunctionsService {
  return {
    callFunction: ({ name, responseSchema, timeoutSeconds = DEFAULT_TIMEOUT_SECONDS }, request) =>
      mapErrors(async () => {
        const callFunction = httpsCallable(functions, name, { timeout: timeoutSeconds * 1000 });
        return responseSchema.parse((await callFunction(request)).data);
      }),
    getFunctionUrl: (name) => `${functionsUrl}/${name}`,
  };
}
