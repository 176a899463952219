import { randomUUID } from 'node:crypto';
import morgan from 'morgan';

export function assignRequestId(request, response, next) {
  request.id = randomUUID();
  response.set('X-Request-Id', request.id);
  next();
}

// Logs the route pattern instead of the URL, because URLs contain reset and capture tokens.
function formatLogLine(tokens, request, response) {
  return [
    tokens.date(request, response, 'iso'),
    request.id,
    request.method,
    request.route?.path ?? '-',
    tokens.status(request, response) ?? '-',
    `${tokens['response-time'](request, response, 1) ?? '-'}ms`,
  ].join(' ');
}

export function logRequests({ logger }) {
  return morgan(formatLogLine, { stream: { write: line => logger.info(line.trimEnd()) } });
}
