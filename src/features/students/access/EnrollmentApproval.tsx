import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { approveEnrollmentCallable } from '../../../../domain/api/enrollment';
import type { EnrollmentInvitation } from '../../../../domain/api/enrollment';
import type { EnrollmentRequest } from '../../../../domain/records/family';
import { getEnrollmentPrefill } from '../../../../domain/students/prefill';
import { Banner } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useIsOnline } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useIsPlanPaid, useStudentRecords, useStudioActions } from '../../../store/studioHooks';
import { NewStudentForm } from '../form/NewStudentForm';
import { InvitationStep } from './InvitationStep';

/**
 * Saves the student, then approves the request. The student takes the request's id, so an approval
 * that failed resumes at its second step, on any phone, and never creates a second student.
 */
export function EnrollmentApproval({ request }: { request: EnrollmentRequest }): ReactElement {
  const { navigate } = useNavigation();
  const { functions } = useServices();
  const { flushEdits } = useStudioActions();
  const isOnline = useIsOnline();
  const isPlanPaid = useIsPlanPaid();
  const student = useStudentRecords(request.id)?.student;
  // `student` appears before it is stored and disappears if storing fails, so it cannot end the form.
  const [isSaved, setIsSaved] = useState(student !== undefined);
  const [invitation, setInvitation] = useState<EnrollmentInvitation | null>(null);
  const { runAction, isPending, errorMessage } = useServerAction();

  function approveRequest(): void {
    setIsSaved(true);
    runAction(async () => {
      await flushEdits();
      const approval = { requestId: request.id, studentId: request.id };
      setInvitation(await functions.callFunction(approveEnrollmentCallable, approval));
    });
  }

  if (isSaved) {
    return (
      <InvitationStep
        firstName={student?.firstName ?? request.studentName}
        parentEmail={request.parentEmail}
        invitation={invitation}
        isPending={isPending}
        errorMessage={errorMessage}
        onSend={approveRequest}
      />
    );
  }

  return (
    <NewStudentForm
      studentId={request.id}
      prefill={getEnrollmentPrefill(request)}
      isSaveDisabled={!isOnline || !isPlanPaid}
      onSaved={approveRequest}
    >
      {!isPlanPaid && (
        <Banner
          tone="amber"
          icon="lock"
          message="Your plan has ended. Renew it to approve this request."
          action={{ label: 'Renew', onPress: () => navigate('Subscription') }}
        />
      )}
      {isOnline ? (
        <Banner
          icon="mail"
          message={`Saving approves the request and emails a join code to ${request.parentEmail}.`}
        />
      ) : (
        <Banner
          tone="amber"
          icon="cloud-off"
          message="You’re offline. Approving needs a connection."
        />
      )}
    </NewStudentForm>
  );
}
