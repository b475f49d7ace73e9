import * as z from 'zod/mini';
import { teacherSettingsSchema } from '../../../domain/records/teacher';
import { createTrimmedInputSchema, INPUT_PROPS } from '../../components/form';
import type { TextFieldProps } from '../../components/ui';

const MIN_PASSWORD_LENGTH = 8;

export const passwordInputSchema = z.string().check(z.minLength(1, 'Type your password.'));

export const newPasswordInputSchema = z
  .string()
  .check(z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`));

export const studioNameInputSchema = createTrimmedInputSchema(
  teacherSettingsSchema.shape.studioName,
);

/** The label, keyboard and autofill settings of each account field. */
export const ACCOUNT_FIELD_PROPS = {
  email: {
    ...INPUT_PROPS.email,
    label: 'Email',
    autoComplete: 'email',
    textContentType: 'username',
  },
  password: { label: 'Password', isPassword: true, autoComplete: 'current-password' },
  newPassword: {
    label: 'Password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
    isPassword: true,
    autoComplete: 'new-password',
  },
  studioName: {
    ...INPUT_PROPS.name,
    label: 'Studio name',
    hint: 'Families see this on invoices.',
  },
} as const satisfies Record<string, TextFieldProps>;

/** The message does not reveal whether `email` has an account. */
export function describePasswordReset(email: string): string {
  return `If ${email} has an account, a reset link is on its way.`;
}
