import { joinOrganizationSchema } from '@leadlark/domain/schemas/accountSchemas';
import { organizationSchema } from '@leadlark/domain/schemas/organizationSchemas';
import { joinOrganization } from '../services/inviteService.js';
import {
  createOrganization,
  deleteOrganization,
  leaveOrganization,
  listOrganizations,
} from '../services/organizationService.js';
import { getClientAddress } from './clientAddress.js';
import { timeZoneField } from './timeZoneField.js';
import { validateInput } from './validateInput.js';

const newOrganizationSchema = organizationSchema.pick(['name']).shape({
  timeZone: timeZoneField.nullable(),
});

export function createOrganizationController(dependencies) {
  return {
    async listOrganizations(request, response) {
      response.json({ organizations: await listOrganizations(dependencies, request.user.id) });
    },

    async createOrganization(request, response) {
      const fields = validateInput(newOrganizationSchema, request.body);
      response.status(201).json(await createOrganization(dependencies, request.user.id, fields));
    },

    async joinOrganization(request, response) {
      const { inviteCode } = validateInput(joinOrganizationSchema, request.body);
      const result = await joinOrganization(dependencies, {
        userId: request.user.id,
        inviteCode,
        clientAddress: getClientAddress(request),
      });
      response.status(201).json(result);
    },

    async leaveOrganization(request, response) {
      await leaveOrganization(dependencies, request.membership);
      response.status(204).end();
    },

    async deleteOrganization(request, response) {
      await deleteOrganization(dependencies, request.membership);
      response.status(204).end();
    },
  };
}
