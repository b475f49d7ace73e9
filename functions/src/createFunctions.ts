import type { CloudFunctions } from './shared/createCallable';
import { createStudioFunctions } from './studio/createStudioFunctions';

/** Creates every function. An entry point initializes the Admin SDK and exports the result. */
export function createFunctions(): CloudFunctions {
  return {
    ...createStudioFunctions(),
  };
}
