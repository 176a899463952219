import { Router } from 'express';
import { createPushController } from '../controllers/pushController.js';
import { authenticate } from '../middleware/authenticate.js';

export function createPushRoutes(dependencies) {
  const controller = createPushController(dependencies);
  const requireUser = authenticate(dependencies);

  return Router()
    .post('/push-tokens', requireUser, controller.registerToken)
    .delete('/push-tokens/:token', requireUser, controller.unregisterToken)
    .get('/push-tokens/:token/messages', requireUser, controller.readInbox)
    .post('/push-tokens/:token/acknowledgements', requireUser, controller.acknowledgeMessages)
    .get('/notification-settings', requireUser, controller.getSettings)
    .patch('/notification-settings', requireUser, controller.changeSettings);
}
