import { Router } from 'express';
import { ApiError } from '../apiError.js';
import { pingDatabase } from '../repositories/databaseRepository.js';

export function createHealthRoutes({ pool, logger }) {
  async function checkHealth(request, response) {
    try {
      await pingDatabase(pool);
    } catch (error) {
      logger.warn(`Health check failed: ${error.message || error.code}`);
      throw new ApiError(503, 'service_unavailable', 'The database is unavailable');
    }
    response.json({ status: 'ok' });
  }

  return Router().get('/health', checkHealth);
}
