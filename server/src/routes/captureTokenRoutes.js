import { Router } from 'express';
import { createCaptureTokenController } from '../controllers/captureTokenController.js';
import { authenticate } from '../middleware/authenticate.js';
import { requireMembership } from '../middleware/requireMembership.js';

export function createCaptureTokenRoutes(dependencies) {
  const controller = createCaptureTokenController(dependencies);
  const requireMember = [authenticate(dependencies), requireMembership(dependencies)];

  return Router()
    .get('/capture-tokens', requireMember, controller.listTokens)
    .post('/capture-tokens', requireMember, controller.createToken)
    .patch('/capture-tokens/:id', requireMember, controller.updateToken)
    .delete('/capture-tokens/:id', requireMember, controller.revokeToken);
}
