import { createInvoiceFunctions } from './invoices/createInvoiceFunctions';
import type { MailConfig } from './mail/mailConfig';
import type { CloudFunctions } from './shared/createCallable';
import { createStudioFunctions } from './studio/createStudioFunctions';

export interface FunctionDependencies {
  mail: MailConfig;
}

/** Creates every function. An entry point initializes the Admin SDK and exports the result. */
export function createFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...createStudioFunctions(),
    ...createInvoiceFunctions(dependencies.mail),
  };
}
