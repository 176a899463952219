import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createApiErrorHandler, rejectUnknownRoute } from './middleware/errorHandlers.js';
import { assignRequestId, logRequests } from './middleware/requestLogging.js';
import { requireHttps } from './middleware/requireHttps.js';
import { createAccountRoutes } from './routes/accountRoutes.js';
import { createAssetRoutes } from './routes/assetRoutes.js';
import { createAuthRoutes } from './routes/authRoutes.js';
import { createCaptureTokenRoutes } from './routes/captureTokenRoutes.js';
import { createEnquiryRoutes } from './routes/enquiryRoutes.js';
import { createHealthRoutes } from './routes/healthRoutes.js';
import { createImportRoutes } from './routes/importRoutes.js';
import { createOrganizationRoutes } from './routes/organizationRoutes.js';
import { createPageRoutes } from './routes/pageRoutes.js';
import { createPushRoutes } from './routes/pushRoutes.js';
import { createSyncRoutes } from './routes/syncRoutes.js';

const MAX_JSON_BODY_SIZE = '2mb';

function setSecurityHeaders({ allowHttp }) {
  return helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: allowHttp ? null : [] } },
  });
}

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp(dependencies) {
  const { config } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(assignRequestId, logRequests(dependencies), setSecurityHeaders(config));
  if (!config.allowHttp) {
    app.use(requireHttps);
  }
  app.use(compression());
  app.use(createAssetRoutes());
  app.use(disableCaching);

  // The public routes set their own CORS policy and body limits.
  app.use(createPageRoutes(dependencies));
  app.use(createEnquiryRoutes(dependencies));

  if (config.corsOrigin) {
    app.use(cors({ origin: config.corsOrigin }));
  }
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createHealthRoutes(dependencies));
  app.use(createAuthRoutes(dependencies));
  app.use(createAccountRoutes(dependencies));
  app.use(createOrganizationRoutes(dependencies));
  app.use(createSyncRoutes(dependencies));
  app.use(createPushRoutes(dependencies));
  app.use(createImportRoutes(dependencies));
  app.use(createCaptureTokenRoutes(dependencies));

  app.use(rejectUnknownRoute, createApiErrorHandler(dependencies));
  return app;
}
