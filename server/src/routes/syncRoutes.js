import { Router } from 'express';

export function createSyncRoutes() {
  return Router();
}
