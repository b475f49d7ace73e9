import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import * as z from 'zod/mini';
import { enrollmentFormSchema } from '../../../domain/api/enrollment';
import type { EnrollmentForm } from '../../../domain/api/enrollment';
import { findEnrollingTeacher } from './enrollmentLinks';
import { renderClosedPage, renderFormPage, renderSuccessPage } from './pages';
import type { FormPage } from './pages';
import { PAGE_STYLE } from './pageStyle';
import { createEnrollmentRequest, THROTTLED_MESSAGE } from './submitEnrollment';

const STYLE_HASH = createHash('sha256').update(PAGE_STYLE).digest('base64');

const RESPONSE_HEADERS = {
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Serves the form at `/{token}` and accepts its submission at the same URL. */
export async function serveEnrollmentPage(request: Request, response: Response): Promise<void> {
  response.set(RESPONSE_HEADERS);
  const token = posix.basename(request.path);
  const teacher = await findEnrollingTeacher(token);
  if (!teacher) {
    response.status(404).send(renderClosedPage());
    return;
  }
  const { studioName } = teacher;
  if (request.method === 'POST') {
    await submitForm({ token, studioName, values: readFormValues(request) }, response);
  } else if (request.query.sent === undefined) {
    response.send(renderFormPage({ token, studioName }));
  } else {
    response.send(renderSuccessPage(studioName));
  }
}

async function submitForm(page: FormPage, response: Response): Promise<void> {
  const form = enrollmentFormSchema.safeParse(page.values);
  if (!form.success) {
    const errors = z.flattenError(form.error).fieldErrors;
    response.status(400).send(renderFormPage({ ...page, errors }));
    return;
  }
  try {
    const { status } = await createEnrollmentRequest(page.token, form.data);
    // After the redirect, reloading the page does not submit the form again.
    if (status === 'created') response.redirect(303, '?sent');
    else if (status === 'closed') response.status(404).send(renderClosedPage());
    else response.status(429).send(renderFormPage({ ...page, notice: THROTTLED_MESSAGE }));
  } catch (error) {
    logError('createEnrollmentRequest failed.', error);
    const notice = 'We couldn’t send your request. Please try again.';
    response.status(500).send(renderFormPage({ ...page, notice }));
  }
}

/** Reads a missing or repeated field as empty. */
function readFormValues({ body }: Request): EnrollmentForm {
  const entries = Object.keys(enrollmentFormSchema.shape).map((name) => [
    name,
    typeof body?.[name] === 'string' ? body[name] : '',
  ]);
  return Object.fromEntries(entries);
}
