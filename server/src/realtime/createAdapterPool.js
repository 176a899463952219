/**
 * Wraps pool for @socket.io/postgres-adapter 0.5, which reconnects after losing its LISTEN
 * connection but never releases the lost one, and does not report when it is listening.
 * onListening is called after each successful LISTEN.
 */
export function createAdapterPool(pool, onListening) {
  const clients = new Set();
  let isClosed = false;

  function destroyClient(client) {
    if (clients.delete(client)) {
      client.release(true);
    }
  }

  async function acquireClient() {
    const client = await pool.connect();
    clients.add(client);
    client.once('end', () => destroyClient(client));
    if (isClosed) {
      destroyClient(client);
    }
    return {
      on: (event, listener) => client.on(event, listener),
      removeAllListeners: event => client.removeAllListeners(event),
      query: listenStatement => client.query(listenStatement).then(onListening),
      release: () => destroyClient(client),
    };
  }

  return {
    query: (text, values) => pool.query(text, values),
    // The adapter retries a rejected connect() forever, even after it has been closed.
    connect: () => (isClosed ? new Promise(() => {}) : acquireClient()),
    close() {
      isClosed = true;
      clients.forEach(destroyClient);
    },
  };
}
