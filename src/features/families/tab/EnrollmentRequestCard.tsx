import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { rejectEnrollmentCallable } from '../../../../domain/api/enrollment';
import { toLocalDateTime } from '../../../../domain/dates/timeZone';
import type { EnrollmentRequest } from '../../../../domain/records/family';
import { useConfirm, useToast } from '../../../components/ui';
import { useServerAction } from '../../../components/useServerAction';
import { useFormatters } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useTeacher } from '../../../store/studioHooks';
import { useSupportedTimeZone } from '../../../store/useZonedNow';
import { RequestCard } from './RequestCard';

export function EnrollmentRequestCard({ request }: { request: EnrollmentRequest }): ReactElement {
  const { navigate } = useNavigation();
  const { functions } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const timeZone = useSupportedTimeZone(useTeacher().timeZone);
  const { runAction, isPending, errorMessage } = useServerAction();
  const { id: requestId, studentName, instrument, parentName, parentEmail, createdAt } = request;
  const dateText = useFormatters().formatShortDate(toLocalDateTime(createdAt, timeZone).date);

  async function rejectRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Reject this request?',
      message: `The details of ${studentName} will be erased. ${parentName} isn’t notified.`,
      confirmLabel: 'Reject request',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runAction(() => functions.callFunction(rejectEnrollmentCallable, { requestId }))) {
      showToast({ message: 'Request rejected.' });
    }
  }

  return (
    <RequestCard
      studentName={studentName}
      details={[`New student · ${instrument} · ${dateText}`, `${parentName} · ${parentEmail}`]}
      errorMessage={errorMessage}
      isPending={isPending}
      onApprove={() => navigate('StudentForm', { enrollmentRequestId: requestId })}
      onReject={rejectRequest}
    />
  );
}
