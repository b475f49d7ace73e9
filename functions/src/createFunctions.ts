import { createAccountFunctions } from './account/createAccountFunctions';
import { createChatFunctions } from './chat/createChatFunctions';
import { createEnrollmentFunctions } from './enrollment/createEnrollmentFunctions';
import { createFamilyFunctions } from './families/createFamilyFunctions';
import { createInvoiceFunctions } from './invoices/createInvoiceFunctions';
import type { MailConfig } from './mail/mailConfig';
import type { CloudFunctions } from './shared/createCallable';
import { createStudioFunctions } from './studio/createStudioFunctions';
import { createSubscriptionFunctions } from './subscription/createSubscriptionFunctions';
import type { ReceiptVerifier } from './subscription/receiptVerifier';

interface FunctionDependencies {
  mail: MailConfig;
  receiptVerifier: ReceiptVerifier;
}

/** Creates every function. An entry point initializes the Admin SDK and exports the result. */
export function createFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...createStudioFunctions(),
    ...createInvoiceFunctions(dependencies.mail),
    ...createSubscriptionFunctions(dependencies.receiptVerifier),
    ...createFamilyFunctions(),
    ...createEnrollmentFunctions(dependencies.mail),
    ...createChatFunctions(),
    ...createAccountFunctions(),
  };
}
