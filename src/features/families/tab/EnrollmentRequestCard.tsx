import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { rejectEnrollmentCallable } from '../../../../domain/api/enrollment';
import { toLocalDateTime } from '../../../../domain/dates/timeZone';
import type { EnrollmentRequest } from '../../../../domain/records/family';
import { useFormatters } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useTeacher } from '../../../store/studioHooks';
import { useSupportedTimeZone } from '../../../store/useZonedNow';
import { RequestCard } from './RequestCard';

export function EnrollmentRequestCard({ request }: { request: EnrollmentRequest }): ReactElement {
  const { navigate } = useNavigation();
  const { functions } = useServices();
  const timeZone = useSupportedTimeZone(useTeacher().timeZone);
  const { id: requestId, studentName, instrument, parentName, parentEmail, createdAt } = request;
  const dateText = useFormatters().formatShortDate(toLocalDateTime(createdAt, timeZone).date);

  return (
    <RequestCard
      studentName={studentName}
      details={[`New student · ${instrument} · ${dateText}`, `${parentName} · ${parentEmail}`]}
      onApprove={() => navigate('StudentForm', { enrollmentRequestId: requestId })}
      rejectionMessage={`The details of ${studentName} will be erased. ${parentName} isn’t notified.`}
      sendRejection={() => functions.callFunction(rejectEnrollmentCallable, { requestId })}
    />
  );
}
