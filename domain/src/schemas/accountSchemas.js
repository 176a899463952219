import { object, string } from 'yup';
import {
  INVITE_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import { countCodePoints } from '../text.js';
import { buildTextField, emailField } from './fields.js';

const accountEmailField = emailField
  .transform(value => (typeof value === 'string' ? value.toLowerCase() : value))
  .required('Enter your email address.');

const displayNameField = buildTextField(MAX_NAME_LENGTH);

export const passwordField = string()
  .required('Enter your password.')
  .test({
    name: 'maxBytes',
    message: 'That password is too long.',
    skipAbsent: true,
    test: value => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES,
  });

export const newPasswordField = passwordField.test({
  name: 'minLength',
  message: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  skipAbsent: true,
  test: value => countCodePoints(value) >= MIN_PASSWORD_LENGTH,
});

export const signUpSchema = object({
  displayName: displayNameField.nullable(),
  email: accountEmailField,
  password: newPasswordField,
});

export const signInSchema = object({ email: accountEmailField, password: passwordField });

export const passwordResetRequestSchema = object({ email: accountEmailField });

export const profileSchema = object({ displayName: displayNameField.required('Enter your name.') });

export const passwordChangeSchema = object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export const joinOrganizationSchema = object({
  inviteCode: string()
    .transform(value =>
      typeof value === 'string' ? value.replace(/[\s-]/g, '').toUpperCase() : value,
    )
    .required('Enter the invite code.')
    .matches(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
    ),
});
