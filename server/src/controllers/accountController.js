import {
  passwordChangeSchema,
  passwordField,
  profileSchema,
} from '@leadlark/domain/schemas/accountSchemas';
import { object } from 'yup';
import { changeDisplayName, deleteAccount } from '../services/accountService.js';
import { changePassword, confirmPassword } from '../services/passwordService.js';
import { validateInput } from './validateInput.js';

const accountDeletionSchema = object({ password: passwordField });

export function createAccountController(dependencies) {
  return {
    getAccount(request, response) {
      response.json({ user: request.user });
    },

    async updateAccount(request, response) {
      const { displayName } = validateInput(profileSchema, request.body);
      response.json({ user: await changeDisplayName(dependencies, request.user, displayName) });
    },

    async changePassword(request, response) {
      const { user, sessionId } = request;
      const passwords = validateInput(passwordChangeSchema, request.body);
      await changePassword(dependencies, { ...passwords, user, sessionId });
      response.status(204).end();
    },

    async deleteAccount(request, response) {
      const { password } = validateInput(accountDeletionSchema, request.body);
      await confirmPassword(dependencies, request.user, password);
      await deleteAccount(dependencies, request.user.id);
      response.status(204).end();
    },
  };
}
