import type { ReactElement } from 'react';
import { getSiblingPrefill } from '../../../domain/students/prefill';
import { NotFoundScreen } from '../../components/ui';
import { useInitialRecord } from '../../components/useInitialRecord';
import type { ScreenProps } from '../../navigation/types';
import { EnrollmentApproval } from './access/EnrollmentApproval';
import { EditStudentForm } from './form/EditStudentForm';
import { NewStudentForm } from './form/NewStudentForm';
import { TrialConversion } from './form/TrialConversion';

export function StudentFormScreen({ route }: ScreenProps<'StudentForm'>): ReactElement {
  const { studentId, siblingId, trialId, enrollmentRequestId } = route.params ?? {};
  const { students, trials, enrollmentRequests } = useInitialRecord((studio) => studio);

  if (studentId) {
    const records = students.get(studentId);
    return records ? (
      <EditStudentForm records={records} />
    ) : (
      <NotFoundScreen recordName="student" />
    );
  }
  if (trialId) {
    const records = trials.get(trialId);
    return records ? <TrialConversion records={records} /> : <NotFoundScreen recordName="trial" />;
  }
  if (enrollmentRequestId) {
    const request = enrollmentRequests.find(({ id }) => id === enrollmentRequestId);
    return request ? (
      <EnrollmentApproval request={request} />
    ) : (
      <NotFoundScreen recordName="request" />
    );
  }
  const sibling = siblingId ? students.get(siblingId)?.student : undefined;
  return <NewStudentForm prefill={sibling && getSiblingPrefill(sibling)} />;
}
