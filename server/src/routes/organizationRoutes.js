import { Router } from 'express';
import { createOrganizationController } from '../controllers/organizationController.js';
import { createTeamController } from '../controllers/teamController.js';
import { authenticate } from '../middleware/authenticate.js';
import { requireMembership } from '../middleware/requireMembership.js';

export function createOrganizationRoutes(dependencies) {
  const organizationController = createOrganizationController(dependencies);
  const teamController = createTeamController(dependencies);
  const requireUser = authenticate(dependencies);
  const requireMember = [requireUser, requireMembership(dependencies)];

  return Router()
    .get('/organizations', requireUser, organizationController.listOrganizations)
    .post('/organizations', requireUser, organizationController.createOrganization)
    .post('/organizations/join', requireUser, organizationController.joinOrganization)
    .delete('/organization', requireMember, organizationController.deleteOrganization)
    .post('/organization/leave', requireMember, organizationController.leaveOrganization)
    .post('/organization/transfer', requireMember, teamController.transferOwnership)
    .post('/invite-codes', requireMember, teamController.createInviteCode)
    .patch('/memberships/:membershipId', requireMember, teamController.changeMember);
}
