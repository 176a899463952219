import { sanitizeText } from '@leadlark/domain/text';
import { ApiError } from '../apiError.js';
import { importChat, previewChat } from '../services/chatImportService.js';
import {
  discardUpload,
  previewNewUpload,
  previewStoredUpload,
} from '../services/importPreviewService.js';
import {
  getFailedRowsFile,
  getImport,
  listRecentImports,
  startImport,
  undoImport,
} from '../services/leadImportService.js';
import {
  chatImportOptionsSchema,
  chatPreviewOptionsSchema,
  importIdSchema,
  importOptionsSchema,
  leadIdSchema,
} from './importSchemas.js';
import { readTextField, validateInput } from './validateInput.js';

const MAX_FILE_NAME_LENGTH = 200;

function parseOptionsField(request) {
  try {
    return JSON.parse(readTextField(request.body, 'options') || '{}');
  } catch {
    throw new ApiError(400, 'malformed_request', 'The multipart field "options" must be JSON');
  }
}

function readImportId(request) {
  return validateInput(importIdSchema, request.params).importId;
}

function readStoredUploadInput(request) {
  return {
    importId: readImportId(request),
    options: validateInput(importOptionsSchema, request.body),
  };
}

function readChatInput(request, optionsSchema) {
  return {
    leadId: validateInput(leadIdSchema, request.params).leadId,
    content: request.file.buffer,
    options: validateInput(optionsSchema, parseOptionsField(request)),
  };
}

export function createImportController(dependencies) {
  return {
    async previewNewUpload(request, response) {
      const preview = await previewNewUpload(dependencies, request.membership, {
        fileName: sanitizeText(request.file.originalname.slice(0, MAX_FILE_NAME_LENGTH)),
        content: request.file.buffer,
        options: validateInput(importOptionsSchema, parseOptionsField(request)),
      });
      response.json(preview);
    },

    async previewStoredUpload(request, response) {
      const input = readStoredUploadInput(request);
      response.json(await previewStoredUpload(dependencies, request.membership, input));
    },

    async discardUpload(request, response) {
      await discardUpload(dependencies, request.membership, readImportId(request));
      response.status(204).end();
    },

    async startImport(request, response) {
      const input = readStoredUploadInput(request);
      const leadImport = await startImport(dependencies, request.membership, input);
      response.status(202).json({ leadImport });
    },

    async listImports(request, response) {
      response.json({ leadImports: await listRecentImports(dependencies, request.membership) });
    },

    async getImport(request, response) {
      const leadImport = await getImport(dependencies, request.membership, readImportId(request));
      response.json({ leadImport });
    },

    async getFailedRows(request, response) {
      const file = await getFailedRowsFile(dependencies, request.membership, readImportId(request));
      response.json(file);
    },

    async undoImport(request, response) {
      const leadImport = await undoImport(dependencies, request.membership, readImportId(request));
      response.status(202).json({ leadImport });
    },

    async previewChat(request, response) {
      const input = readChatInput(request, chatPreviewOptionsSchema);
      response.json(await previewChat(dependencies, request.membership, input));
    },

    async importChat(request, response) {
      const input = readChatInput(request, chatImportOptionsSchema);
      response.json(await importChat(dependencies, request.membership, input));
    },
  };
}
