import {
  approveJoinRequestCallable,
  createJoinCodeCallable,
  getFamilyOverviewCallable,
  redeemJoinCodeCallable,
  rejectJoinRequestCallable,
  removeFamilyAccessCallable,
} from '../../../domain/api/families';
import { createCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';
import { approveJoinRequest, rejectJoinRequest, removeFamilyAccess } from './familyDecisions';
import { getFamilyOverview } from './getFamilyOverview';
import { createJoinCode } from './joinCodes';
import { redeemJoinCode } from './redeemJoinCode';

export function createFamilyFunctions(): CloudFunctions {
  return {
    createJoinCode: createCallable(createJoinCodeCallable, createJoinCode),
    redeemJoinCode: createCallable(redeemJoinCodeCallable, redeemJoinCode),
    approveJoinRequest: createCallable(approveJoinRequestCallable, approveJoinRequest),
    rejectJoinRequest: createCallable(rejectJoinRequestCallable, rejectJoinRequest),
    removeFamilyAccess: createCallable(removeFamilyAccessCallable, removeFamilyAccess),
    getFamilyOverview: createCallable(getFamilyOverviewCallable, (_request, caller) =>
      getFamilyOverview(caller),
    ),
  };
}
