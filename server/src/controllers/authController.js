import {
  passwordResetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@leadlark/domain/schemas/accountSchemas';
import { object, string } from 'yup';
import { logIn, signUp } from '../services/authService.js';
import { requestPasswordReset } from '../services/passwordResetService.js';
import { endSession, refreshSession } from '../services/sessionService.js';
import { getClientAddress } from './clientAddress.js';
import { validateInput } from './validateInput.js';

const refreshTokenSchema = object({ refreshToken: string().required() });

export function createAuthController(dependencies) {
  return {
    async signUp(request, response) {
      const account = validateInput(signUpSchema, request.body);
      const clientAddress = getClientAddress(request);
      response.status(201).json(await signUp(dependencies, { ...account, clientAddress }));
    },

    async logIn(request, response) {
      const { email, password } = validateInput(signInSchema, request.body);
      const clientAddress = getClientAddress(request);
      response.json(await logIn(dependencies, { email, password, clientAddress }));
    },

    async refreshSession(request, response) {
      const { refreshToken } = validateInput(refreshTokenSchema, request.body);
      response.json(await refreshSession(dependencies, refreshToken));
    },

    async logOut(request, response) {
      const { refreshToken } = validateInput(refreshTokenSchema, request.body);
      await endSession(dependencies, refreshToken);
      response.status(204).end();
    },

    async requestPasswordReset(request, response) {
      const { email } = validateInput(passwordResetRequestSchema, request.body);
      await requestPasswordReset(dependencies, { email, clientAddress: getClientAddress(request) });
      response.status(202).json({});
    },
  };
}
