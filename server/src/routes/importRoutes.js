import { Router } from 'express';
import { createImportController } from '../controllers/importController.js';
import { createFileParser } from '../imports/createFileParser.js';
import { authenticate } from '../middleware/authenticate.js';
import { receiveFile } from '../middleware/receiveFile.js';
import { requireMembership } from '../middleware/requireMembership.js';
import { consumeAttempt, createRateLimiter } from '../services/rateLimits.js';

const PARSE_LIMIT = { name: 'parseByUser', maxAttempts: 300, windowSeconds: 15 * 60 };

export function createImportRoutes(dependencies) {
  const importController = createImportController({
    ...dependencies,
    parseFile: createFileParser(),
  });
  const parseLimiter = createRateLimiter(dependencies.pool, PARSE_LIMIT);

  async function limitParsing(request, response, next) {
    await consumeAttempt(parseLimiter, request.user.id);
    next();
  }

  const requireMember = [authenticate(dependencies), requireMembership(dependencies)];
  const requireUpload = [requireMember, limitParsing, receiveFile];

  return Router()
    .get('/imports', requireMember, importController.listImports)
    .post('/imports/preview', requireUpload, importController.previewNewUpload)
    .post(
      '/imports/:importId/preview',
      requireMember,
      limitParsing,
      importController.previewStoredUpload,
    )
    .delete('/imports/:importId/upload', requireMember, importController.discardUpload)
    .post('/imports/:importId/start', requireMember, limitParsing, importController.startImport)
    .get('/imports/:importId', requireMember, importController.getImport)
    .get('/imports/:importId/failed-rows', requireMember, importController.getFailedRows)
    .post('/imports/:importId/undo', requireMember, importController.undoImport)
    .post('/leads/:leadId/chat-imports/preview', requireUpload, importController.previewChat)
    .post('/leads/:leadId/chat-imports', requireUpload, importController.importChat);
}
