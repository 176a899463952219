import { Router } from 'express';

export function createPushRoutes() {
  return Router();
}
