import { onRequest } from 'firebase-functions/https';
import {
  approveEnrollmentCallable,
  ENROLLMENT_FUNCTION_NAME,
  getEnrollmentStudioCallable,
  rejectEnrollmentCallable,
  setEnrollmentLinkCallable,
  submitEnrollmentCallable,
} from '../../../domain/api/enrollment';
import type { MailConfig } from '../mail/mailConfig';
import { createCallable, createPublicCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';
import { approveEnrollment, rejectEnrollment } from './enrollmentDecisions';
import { getEnrollmentStudio, setEnrollmentLink } from './enrollmentLinks';
import { serveEnrollmentPage } from './serveEnrollmentPage';
import { submitEnrollment } from './submitEnrollment';

export function createEnrollmentFunctions(mail: MailConfig): CloudFunctions {
  return {
    [ENROLLMENT_FUNCTION_NAME]: onRequest(serveEnrollmentPage),
    getEnrollmentStudio: createPublicCallable(getEnrollmentStudioCallable, getEnrollmentStudio),
    submitEnrollment: createPublicCallable(submitEnrollmentCallable, submitEnrollment),
    setEnrollmentLink: createCallable(setEnrollmentLinkCallable, setEnrollmentLink),
    rejectEnrollment: createCallable(rejectEnrollmentCallable, rejectEnrollment),
    approveEnrollment: createCallable(
      approveEnrollmentCallable,
      (approval, caller) => approveEnrollment(mail.getSettings(), approval, caller),
      { secrets: mail.secrets },
    ),
  };
}
