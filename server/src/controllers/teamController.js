import { booleanField, buildEnumField, idField } from '@leadlark/domain/schemas/fields';
import { object } from 'yup';
import { createInviteCode } from '../services/inviteService.js';
import { changeMember, transferOwnership } from '../services/teamService.js';
import { validateInput } from './validateInput.js';

const membershipIdSchema = object({ membershipId: idField.required() });

const memberChangeSchema = object({
  role: buildEnumField(['manager', 'agent']),
  active: booleanField,
}).test({
  message: 'role or active is required',
  test: ({ role, active }) => role !== undefined || active !== undefined,
});

export function createTeamController(dependencies) {
  return {
    async createInviteCode(request, response) {
      response.status(201).json(await createInviteCode(dependencies, request.membership));
    },

    async changeMember(request, response) {
      const membership = await changeMember(dependencies, request.membership, {
        ...validateInput(membershipIdSchema, request.params),
        ...validateInput(memberChangeSchema, request.body),
      });
      response.json({ membership });
    },

    async transferOwnership(request, response) {
      const { membershipId } = validateInput(membershipIdSchema, request.body);
      const organization = await transferOwnership(dependencies, request.membership, membershipId);
      response.json({ organization });
    },
  };
}
