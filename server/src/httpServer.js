import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

// Longer than the usual 60 s idle timeout of a load balancer, which must be the side that closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 20_000;

/** Starts listening. Returns { httpServer, url, drainRequests }. */
export async function startHttpServer({ tls, host, port }) {
  const httpServer = tls ? https.createServer(tls) : http.createServer();
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;

  const pendingResponses = new Set();
  httpServer.on('request', (request, response) => {
    pendingResponses.add(response);
    response.on('close', () => pendingResponses.delete(response));
    if (!httpServer.listening) {
      response.setHeader('Connection', 'close');
    }
  });

  /** Refuses new connections, and resolves once the requests in progress have completed. */
  async function drainRequests() {
    httpServer.close();
    const timeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    // A Set's iterator skips the deleted entries and visits those added in the meantime.
    for (const response of pendingResponses) {
      await once(response, 'close');
    }
    clearTimeout(timeout);
    httpServer.closeAllConnections();
  }

  await once(httpServer.listen(port, host), 'listening');
  const hostname = host.includes(':') ? `[${host}]` : host;
  const url = `${tls ? 'https' : 'http'}://${hostname}:${httpServer.address().port}`;
  return { httpServer, url, drainRequests };
}
