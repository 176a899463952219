import { leadSchema } from '@leadlark/domain/schemas/recordSchemas';
import { object } from 'yup';
import { getEnquiryForm, submitEnquiry } from '../services/enquiryService.js';
import { consumeAttempt, createRateLimiter } from '../services/rateLimits.js';
import {
  renderClosedForm,
  renderEnquiryConfirmation,
  renderEnquiryForm,
} from '../views/enquiryPages.js';
import { getClientAddress } from './clientAddress.js';
import { readTextField, validateInput } from './validateInput.js';

const HONEYPOT_FIELD = 'leave_empty';

// The limit per address is high because a webhook sends every visitor's enquiry from one address.
const ADDRESS_LIMIT = { name: 'enquiryByAddress', maxAttempts: 60, windowSeconds: 10 * 60 };
const TOKEN_LIMIT = { name: 'enquiryByToken', maxAttempts: 1000, windowSeconds: 60 * 60 };

/** Browsers send a line break as CRLF, and webhooks send null for an empty field. */
function normalizeMessage(message) {
  return typeof message === 'string' ? message.replaceAll('\r\n', '\n') : (message ?? '');
}

const enquirySchema = object({
  name: leadSchema.fields.name,
  phone: leadSchema.fields.phone,
  email: leadSchema.fields.email.default(null),
  message: leadSchema.fields.notes.transform(normalizeMessage).default(''),
});

/** Returns the messages for an error that the visitor can resolve, otherwise undefined. */
function getFormErrors(error) {
  if (error.code === 'rate_limited') {
    return { form: 'Too many enquiries were sent just now. Please wait a while, then send again.' };
  }
  return error.details?.fields;
}

export function createEnquiryController(dependencies) {
  const { pool } = dependencies;
  const addressLimiter = createRateLimiter(pool, ADDRESS_LIMIT);
  const tokenLimiter = createRateLimiter(pool, TOKEN_LIMIT);

  async function acceptEnquiry(request, { captureToken, organization }) {
    const body = request.body ?? {};
    await consumeAttempt(addressLimiter, `${captureToken.id}:${getClientAddress(request)}`);
    const enquiry = validateInput(enquirySchema, body, {
      defaultCountry: organization.defaultCountry,
    });
    // A bot that fills the hidden field gets the normal response, so that it does not adapt.
    if (!body[HONEYPOT_FIELD]) {
      await consumeAttempt(tokenLimiter, captureToken.id);
      await submitEnquiry(dependencies, captureToken, enquiry);
    }
  }

  return {
    async showForm(request, response) {
      renderEnquiryForm(response, await getEnquiryForm(pool, request.params.token));
    },

    async submitForm(request, response) {
      const form = await getEnquiryForm(pool, request.params.token);
      try {
        await acceptEnquiry(request, form);
        renderEnquiryConfirmation(response, form.organization);
      } catch (error) {
        const errors = getFormErrors(error);
        if (!errors) {
          throw error;
        }
        const values = Object.fromEntries(
          Object.keys(enquirySchema.fields).map(name => [name, readTextField(request.body, name)]),
        );
        renderEnquiryForm(response.status(error.status), { ...form, values, errors });
      }
    },

    async submitJson(request, response) {
      await acceptEnquiry(request, await getEnquiryForm(pool, request.params.token));
      response.status(202).json({ accepted: true });
    },

    handleUnknownToken(error, request, response, next) {
      if (error.code === 'capture_token_not_found') {
        renderClosedForm(response.status(404));
      } else {
        next(error);
      }
    },
  };
}
