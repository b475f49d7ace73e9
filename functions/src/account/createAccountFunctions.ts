import { deleteAccountCallable, exportAccountDataCallable } from '../../../domain/api/account';
import { createCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';
import { deleteAccount } from './deleteAccount';
import { exportAccountData } from './exportAccountData';

export function createAccountFunctions(): CloudFunctions {
  const options = { memory: '512MiB' } as const;
  return {
    exportAccountData: createCallable(exportAccountDataCallable, exportAccountData, options),
    deleteAccount: createCallable(
      deleteAccountCallable,
      (_request, caller) => deleteAccount(caller),
      options,
    ),
  };
}
