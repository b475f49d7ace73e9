import { deleteAccountCallable, exportAccountDataCallable } from '../../../domain/api/account';
import { createCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';
import { deleteAccount } from './deleteAccount';
import { exportAccountData } from './exportAccountData';

export function createAccountFunctions(): CloudFunctions {
  return {
    exportAccountData: createCallable(exportAccountDataCallable, exportAccountData, {
      memory: '512MiB',
    }),
    deleteAccount: createCallable(
      deleteAccountCallable,
      (_request, caller) => deleteAccount(caller),
      {
        memory: '512MiB',
      },
    ),
  };
}
