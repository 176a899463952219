import { buildListField, idField } from '@leadlark/domain/schemas/fields';
import { object } from 'yup';
import {
  createCaptureToken,
  listCaptureTokens,
  revokeCaptureToken,
  updateCaptureToken,
} from '../services/captureTokenService.js';
import { validateInput } from './validateInput.js';

const assigneeIdsField = buildListField(idField.required());
const idSchema = object({ id: idField.required() });
const creationSchema = object({ assigneeIds: assigneeIdsField.default([]) });
const updateSchema = object({ assigneeIds: assigneeIdsField.required() });

export function createCaptureTokenController(dependencies) {
  return {
    async listTokens(request, response) {
      response.json({ captureTokens: await listCaptureTokens(dependencies, request.membership) });
    },

    async createToken(request, response) {
      const input = validateInput(creationSchema, request.body);
      response.status(201).json(await createCaptureToken(dependencies, request.membership, input));
    },

    async updateToken(request, response) {
      const input = {
        ...validateInput(idSchema, request.params),
        ...validateInput(updateSchema, request.body),
      };
      response.json(await updateCaptureToken(dependencies, request.membership, input));
    },

    async revokeToken(request, response) {
      const { id } = validateInput(idSchema, request.params);
      await revokeCaptureToken(dependencies, request.membership, id);
      response.status(204).end();
    },
  };
}
