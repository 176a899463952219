import cors from 'cors';
import { json, Router, urlencoded } from 'express';
import { contentSecurityPolicy, crossOriginResourcePolicy } from 'helmet';
import multer from 'multer';
import { ApiError } from '../apiError.js';
import { createEnquiryController } from '../controllers/enquiryController.js';
import { createPageErrorHandler } from '../middleware/errorHandlers.js';

const PATH = '/capture/:token';
// A message of the maximum length takes about 120 kB when it is percent-encoded.
const MAX_BODY_BYTES = 128 * 1024;

const parseMultipartFields = multer({ limits: { fieldSize: MAX_BODY_BYTES, fields: 30 } }).none();

function parseMultipartForm(request, response, next) {
  parseMultipartFields(request, response, error => {
    next(
      error && new ApiError(400, 'malformed_request', `Invalid multipart body: ${error.message}`),
    );
  });
}

function skipUnlessFormData(request, response, next) {
  next(request.is(['urlencoded', 'multipart']) ? undefined : 'route');
}

function removeFrameOptions(request, response, next) {
  response.removeHeader('X-Frame-Options');
  next();
}

// Any website may frame these pages: they have no session and run no script.
const allowEmbedding = [
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: "'self'",
      scriptSrc: "'none'",
      baseUri: "'none'",
      formAction: "'self'",
    },
  }),
  crossOriginResourcePolicy({ policy: 'cross-origin' }),
  removeFrameOptions,
];

/** The public routes. A browser's requests get pages, also for errors; all others get JSON. */
export function createEnquiryRoutes(dependencies) {
  const controller = createEnquiryController(dependencies);
  const parseForm = [urlencoded({ limit: MAX_BODY_BYTES }), parseMultipartForm];
  const renderErrorPage = [controller.handleUnknownToken, createPageErrorHandler(dependencies)];

  return Router()
    .all(PATH, cors({ methods: ['POST'] }), allowEmbedding)
    .get(PATH, controller.showForm, renderErrorPage)
    .post(PATH, skipUnlessFormData, parseForm, controller.submitForm, renderErrorPage)
    .post(PATH, json({ limit: MAX_BODY_BYTES }), controller.submitJson);
}
