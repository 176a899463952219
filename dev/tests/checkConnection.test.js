import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SCRIPT_PATH = fileURLToPath(new URL('../database/checkConnection.js', import.meta.url));

function runScript(databaseUrl) {
  return promisify(execFile)(process.execPath, [SCRIPT_PATH], {
    env: { DATABASE_URL: databaseUrl },
  });
}

test('prints the variable, the host and the fix when the connection fails', async context => {
  const closingServer = createServer(socket => socket.resume().end());
  await once(closingServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => closingServer.close());
  const host = `127.0.0.1:${closingServer.address().port}`;

  await assert.rejects(runScript(`postgres://leadlark:secret@${host}/leadlark`), {
    code: 1,
    stderr:
      `Cannot connect to PostgreSQL at ${host} (Connection terminated unexpectedly). ` +
      'Start PostgreSQL 15 or later there, or set DATABASE_URL to ' +
      'postgres://user:password@host:5432/database.\n',
  });
});

test('does not repeat a malformed DATABASE_URL', async () => {
  await assert.rejects(runScript('leadlark secret'), {
    code: 1,
    stderr: 'DATABASE_URL must have the form postgres://user:password@host:5432/database.\n',
  });
});
