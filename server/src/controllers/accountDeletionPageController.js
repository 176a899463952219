import { signInSchema } from '@leadlark/domain/schemas/accountSchemas';
import { deleteAccount } from '../services/accountService.js';
import { verifyCredentials } from '../services/authService.js';
import { renderPage } from '../views/renderPage.js';
import { getClientAddress } from './clientAddress.js';
import { readTextField, validateInput } from './validateInput.js';

function renderForm(response, { email = '', errors = {} } = {}) {
  return renderPage(response, 'deleteAccount', { title: 'Delete your account', email, errors });
}

/** Returns the form's messages, or null for an error that the user cannot correct. */
function getFormErrors({ code, details }) {
  switch (code) {
    case 'validation_failed':
      return details.fields;
    case 'invalid_credentials':
      return { form: 'That email and password do not match an account.' };
    case 'ownership_transfer_required': {
      const names = new Intl.ListFormat('en').format(details.organizations.map(({ name }) => name));
      return {
        form:
          `Other people still work in ${names}. ` +
          'In the app, transfer the ownership or delete the organization, then try again.',
      };
    }
    default:
      return null;
  }
}

export function createAccountDeletionPageController(dependencies) {
  return {
    showForm(request, response) {
      return renderForm(response);
    },

    async submitForm(request, response) {
      try {
        const { email, password } = validateInput(signInSchema, request.body);
        const clientAddress = getClientAddress(request);
        const { user } = await verifyCredentials(dependencies, { email, password, clientAddress });
        await deleteAccount(dependencies, user.id);
      } catch (error) {
        const errors = getFormErrors(error);
        if (!errors) {
          throw error;
        }
        const email = readTextField(request.body, 'email');
        return renderForm(response.status(400), { email, errors });
      }
      return renderPage(response, 'message', {
        title: 'Your account is deleted',
        message: 'Uninstall the app to remove what it stored on your phone.',
      });
    },
  };
}
