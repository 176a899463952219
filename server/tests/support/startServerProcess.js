import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequest } from './createRequest.js';

/** Starts the server in its own process, which can be killed and whose memory can be measured. */
export async function startServerProcess(databaseUrl) {
  const child = fork(new URL('./serverProcessEntry.js', import.meta.url), {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exitPromise = once(child, 'exit');
  const [url] = await once(child, 'message');

  return {
    url,
    pid: child.pid,

    request: (method, path, actor) => createRequest(url, method, path, actor),
    async killProcess() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}
