import { Router } from 'express';

export function createCaptureRoutes() {
  return Router();
}
