import { newPasswordField } from '@leadlark/domain/schemas/accountSchemas';
import { object } from 'yup';
import { findResetAccount, resetPassword } from '../services/passwordResetService.js';
import { renderPage } from '../views/renderPage.js';
import { readTextField, validateForm } from './validateInput.js';

const newPasswordSchema = object({ password: newPasswordField });

function renderExpiredLink(response) {
  return renderPage(response.status(410), 'message', {
    title: 'This link no longer works',
    message:
      'A reset link works once and expires after 1 hour. Ask for a new one on the sign-in screen.',
  });
}

function renderForm(response, { token, email, errors = {} }) {
  const title = 'Choose a new password';
  return renderPage(response, 'resetPassword', { title, token, email, errors });
}

export function createPasswordResetPageController(dependencies) {
  return {
    // Does not consume the token, because mail scanners open links.
    async showForm(request, response) {
      const token = readTextField(request.query, 'token');
      const account = await findResetAccount(dependencies, token);
      if (!account) {
        return renderExpiredLink(response);
      }
      return renderForm(response, { token, email: account.email });
    },

    async submitForm(request, response) {
      const token = readTextField(request.body, 'token');
      const account = await findResetAccount(dependencies, token);
      if (!account) {
        return renderExpiredLink(response);
      }
      const { values, errors } = validateForm(newPasswordSchema, request.body);
      if (errors) {
        return renderForm(response.status(400), { token, email: account.email, errors });
      }
      const isReset = await resetPassword(dependencies, {
        userId: account.userId,
        token,
        password: values.password,
      });
      if (!isReset) {
        return renderExpiredLink(response);
      }
      return renderPage(response, 'passwordChanged', { title: 'Your password is changed' });
    },
  };
}
