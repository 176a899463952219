import { Router } from 'express';
import { createAuthController } from '../controllers/authController.js';

export function createAuthRoutes(dependencies) {
  const controller = createAuthController(dependencies);

  return Router()
    .post('/auth/signup', controller.signUp)
    .post('/auth/login', controller.logIn)
    .post('/auth/refresh', controller.refreshSession)
    .post('/auth/logout', controller.logOut)
    .post('/auth/reset', controller.requestPasswordReset);
}
