import { ENROLLMENT_CLOSED_MESSAGE } from '../../../domain/api/enrollment';
import type { EnrollmentForm } from '../../../domain/api/enrollment';
import { escapeHtml } from '../../../domain/html';
import { MAX_LENGTH } from '../../../domain/records/fields';
import { PAGE_STYLE } from './pageStyle';

export type FieldName = keyof EnrollmentForm;

export interface FormPage {
  token: string;
  studioName: string;
  values?: EnrollmentForm;
  errors?: Partial<Record<FieldName, string[]>>;
  /** A failure that concerns the whole form. */
  notice?: string;
}

interface Field {
  name: FieldName;
  label: string;
  hint?: string;
  maxLength: number;
  attributes: string;
}

const FIELDS: readonly Field[] = [
  {
    name: 'studentName',
    label: 'Student’s name',
    maxLength: MAX_LENGTH.name,
    attributes: 'autocomplete="off" autocapitalize="words"',
  },
  {
    name: 'instrument',
    label: 'Instrument',
    maxLength: MAX_LENGTH.instrument,
    attributes: 'autocomplete="off"',
  },
  {
    name: 'parentName',
    label: 'Your name',
    maxLength: MAX_LENGTH.name,
    attributes: 'autocomplete="name" autocapitalize="words"',
  },
  {
    name: 'parentEmail',
    label: 'Your email',
    hint: 'Your code for the app is sent here.',
    maxLength: MAX_LENGTH.email,
    attributes: 'type="email" autocomplete="email" autocapitalize="none" spellcheck="false"',
  },
];

const ICON_PATHS = { success: 'M4 12.5l5.5 5.5L20 7', paused: 'M8.5 5v14M15.5 5v14' };

export function renderFormPage(page: FormPage): string {
  const { token, studioName, notice } = page;
  return renderDocument(
    `Request lessons at ${studioName}`,
    `<header>
      <p class="eyebrow">Request lessons</p>
      <h1>${escapeHtml(studioName)}</h1>
      <p>Tell the teacher who would like to learn. You don’t need an account.</p>
    </header>
    ${notice ? `<p class="notice" role="alert">${escapeHtml(notice)}</p>` : ''}
    <form class="card" method="post" novalidate>
      ${FIELDS.map((field) => renderField(field, page)).join('')}
      <button>Send request</button>
    </form>
    <footer>
      <p>Only the teacher sees what you send.</p>
      <a href="ledgerline://enroll/${escapeHtml(token)}">Open in the Ledgerline app</a>
    </footer>`,
  );
}

export function renderSuccessPage(studioName: string): string {
  return renderResultPage(
    'success',
    'Request sent',
    `${studioName} has your request. Once it’s approved, you’ll get an email with a code for the Ledgerline app.`,
  );
}

export function renderClosedPage(): string {
  return renderResultPage('paused', 'Enrollment is closed', ENROLLMENT_CLOSED_MESSAGE);
}

function renderField(field: Field, { values, errors }: FormPage): string {
  const { name, label, hint, maxLength, attributes } = field;
  const error = errors?.[name]?.[0];
  const description = error ?? hint ?? '';
  // The browser focuses the first field that has `autofocus`.
  const errorAttributes = error ? 'aria-invalid="true" autofocus' : '';
  return `<div>
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(values?.[name] ?? '')}" required
      maxlength="${maxLength}" aria-describedby="${name}-description" ${attributes} ${errorAttributes}>
    <p id="${name}-description" class="${error ? 'error' : 'hint'}">${escapeHtml(description)}</p>
  </div>`;
}

function renderResultPage(icon: keyof typeof ICON_PATHS, title: string, message: string): string {
  return renderDocument(
    title,
    `<section class="card result">
      <svg class="icon ${icon}" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[icon]}"/></svg>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(message)}</p>
    </section>`,
  );
}

function renderDocument(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <style>${PAGE_STYLE}</style>
</head>
<body><main>${contentHtml}</main></body>
</html>`;
}
