import type { ReactElement } from 'react';
import {
  approveJoinRequestCallable,
  rejectJoinRequestCallable,
} from '../../../../domain/api/families';
import type { JoinRequest } from '../../../../domain/families/joinRequests';
import type { Family } from '../../../../domain/records/family';
import { getFullName } from '../../../../domain/students/names';
import { useConfirm, useToast } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useServices } from '../../../store/StoresProvider';
import { RequestCard } from './RequestCard';

/** Siblings' parents share a family name, so the email identifies an account. */
function describeAccount({ displayName, parentEmail }: Family): string {
  return parentEmail ?? displayName;
}

export function JoinRequestCard({ request }: { request: JoinRequest }): ReactElement {
  const { functions } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isPending, errorMessage } = useServerAction();
  const { family, studentId, student, replacedFamily } = request;
  const requestKey = { familyId: family.id, studentId };
  const account = describeAccount(family);
  const firstName = student?.firstName ?? 'this student';

  function confirmReplacement(previousFamily: Family): Promise<boolean> {
    return confirm({
      title: `Move ${firstName} to another account?`,
      message: `${describeAccount(previousFamily)} will stop seeing ${firstName}’s lessons, homework and invoices, and ${account} will see them instead.`,
      confirmLabel: 'Move and approve',
      isDestructive: true,
    });
  }

  async function approveRequest(): Promise<void> {
    if (replacedFamily && !(await confirmReplacement(replacedFamily))) return;
    const approval = { ...requestKey, replacedFamilyId: replacedFamily?.id ?? null };
    if (await runAction(() => functions.callFunction(approveJoinRequestCallable, approval))) {
      showToast({ message: `${firstName}’s family is approved.` });
    }
  }

  return (
    <RequestCard
      studentName={student ? getFullName(student) : 'Deleted student'}
      details={['Joined with a code', account]}
      warning={
        replacedFamily &&
        `${firstName} is already in the account of ${describeAccount(replacedFamily)}.`
      }
      onApprove={student && approveRequest}
      isApproving={isPending}
      approvalErrorMessage={errorMessage}
      rejectionMessage={`${account} won’t see ${firstName}’s lessons, and will need a new code to ask again.`}
      sendRejection={() => functions.callFunction(rejectJoinRequestCallable, requestKey)}
    />
  );
}
