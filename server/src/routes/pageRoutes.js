import { Router, urlencoded } from 'express';
import { createAccountDeletionPageController } from '../controllers/accountDeletionPageController.js';
import { createPasswordResetPageController } from '../controllers/passwordResetPageController.js';
import { createPageErrorHandler } from '../middleware/errorHandlers.js';
import { renderPage } from '../views/renderPage.js';

export function createPageRoutes(dependencies) {
  const passwordResetController = createPasswordResetPageController(dependencies);
  const accountDeletionController = createAccountDeletionPageController(dependencies);
  const parseForm = urlencoded({ limit: '16kb' });

  function showPrivacyPolicy(request, response) {
    const contactAddress = dependencies.config.mailFrom;
    return renderPage(response, 'privacy', { title: 'Privacy policy', contactAddress });
  }

  return Router()
    .get('/reset-password', passwordResetController.showForm)
    .post('/reset-password', parseForm, passwordResetController.submitForm)
    .get('/delete-account', accountDeletionController.showForm)
    .post('/delete-account', parseForm, accountDeletionController.submitForm)
    .get('/privacy', showPrivacyPolicy)
    .use(createPageErrorHandler(dependencies));
}
