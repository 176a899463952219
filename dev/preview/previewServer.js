import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { build, createServer, mergeConfig } from 'vite';
import { startWithCleanup } from '../startWithCleanup.js';
import { ENVIRONMENT_PATH, MAIL_PATH } from './environment.js';
import createBaseConfig from './vite.config.js';

function createViteConfig({ command, temporaryDirectory, httpServer }) {
  return mergeConfig(createBaseConfig({ command }), {
    configFile: false,
    logLevel: 'warn',
    clearScreen: false,
    // Plugins skip pre-bundled dependencies only when their path contains node_modules.
    cacheDir: path.join(temporaryDirectory, 'node_modules/.vite'),
    build: { outDir: path.join(temporaryDirectory, 'build'), emptyOutDir: true },
    // Vite's own HTTP server exits the process on SIGTERM, before the backend has closed.
    server: { middlewareMode: true, ws: { server: httpServer } },
  });
}

/**
 * Serves the preview on 127.0.0.1. Vite's cache and output are in a temporary directory, so any
 * number of previews can run at once.
 *
 * @param options.command 'serve' for hot reloading, or 'build' for a production build.
 */
export function startPreviewServer({ backend, command, port = 0 }) {
  return startWithCleanup(async defer => {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'leadlark-preview-'));
    defer(() => rm(temporaryDirectory, { recursive: true, force: true }));

    const app = express();
    app.get(ENVIRONMENT_PATH, (_request, response) => response.json({ apiUrl: backend.apiUrl }));
    app.get(MAIL_PATH, (_request, response) => response.json(backend.receivedMail));

    const httpServer = app.listen(port, '127.0.0.1');
    await once(httpServer, 'listening');
    defer(() => httpServer.close().closeAllConnections());

    const config = createViteConfig({ command, temporaryDirectory, httpServer });
    if (command === 'serve') {
      const viteServer = await createServer(config);
      defer(() => viteServer.close());
      app.use(viteServer.middlewares);
    } else {
      await build(config);
      app.use(express.static(config.build.outDir));
    }
    return { url: `http://127.0.0.1:${httpServer.address().port}` };
  });
}
