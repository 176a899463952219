import { Router } from 'express';
import { createSyncController } from '../controllers/syncController.js';
import { authenticate } from '../middleware/authenticate.js';
import { requireMembership } from '../middleware/requireMembership.js';

export function createSyncRoutes(dependencies) {
  const controller = createSyncController(dependencies);
  const requireMember = [authenticate(dependencies), requireMembership(dependencies)];

  return Router()
    .get('/sync', requireMember, controller.pullChanges)
    .post('/sync/outbox', requireMember, controller.applyOutboxBatch)
    .post('/leads/duplicate-check', requireMember, controller.findDuplicateLeads);
}
