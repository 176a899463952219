import { fileURLToPath } from 'node:url';
import express from 'express';

const DIRECTORY_URLS = {
  '/assets/fonts/title': new URL(
    'files',
    import.meta.resolve('@fontsource-variable/space-grotesk'),
  ),
  '/assets/fonts/body': new URL(
    'files',
    import.meta.resolve('@fontsource-variable/plus-jakarta-sans'),
  ),
  '/assets': new URL('../../public', import.meta.url),
};

export function createAssetRoutes() {
  const router = express.Router();
  for (const [path, directoryUrl] of Object.entries(DIRECTORY_URLS)) {
    router.use(path, express.static(fileURLToPath(directoryUrl), { maxAge: '1h' }));
  }
  return router;
}
