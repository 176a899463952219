import { Router } from 'express';
import { createAccountController } from '../controllers/accountController.js';
import { authenticate } from '../middleware/authenticate.js';

export function createAccountRoutes(dependencies) {
  const controller = createAccountController(dependencies);
  const requireUser = authenticate(dependencies);

  return Router()
    .get('/account', requireUser, controller.getAccount)
    .patch('/account', requireUser, controller.updateAccount)
    .delete('/account', requireUser, controller.deleteAccount)
    .post('/account/password', requireUser, controller.changePassword);
}
