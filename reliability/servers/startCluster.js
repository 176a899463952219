import { createTemporaryDatabase } from '@leadlark/dev/database/createTemporaryDatabase.js';
import { runMaintenanceQuery } from '@leadlark/dev/database/maintenanceConnection.js';
import { startWithCleanup } from '@leadlark/dev/startWithCleanup.js';
import pg from 'pg';
import { startMailServer } from './mailServer.js';
import { startServerProcess } from './serverProcess.js';

function createDatabaseControls({ name, url }) {
  return {
    /** Uses a new connection, because the tests terminate the existing ones. Returns the rows. */
    async runQuery(sql, values) {
      const client = new pg.Client(url);
      await client.connect();
      try {
        return (await client.query(sql, values)).rows;
      } finally {
        await client.end();
      }
    },
    terminateConnections: () =>
      runMaintenanceQuery(
        url,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [name],
      ),
    setConnectionsAllowed: isAllowed =>
      runMaintenanceQuery(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
  };
}

/** Starts server processes on one temporary database, with an owner and an agent. */
export function startCluster({ serverCount }) {
  return startWithCleanup(async defer => {
    const database = await createTemporaryDatabase();
    defer(database.drop);
    const mailServer = await startMailServer();
    defer(mailServer.stop);

    async function startServer() {
      const server = await startServerProcess({
        databaseUrl: database.url,
        smtpUrl: mailServer.url,
      });
      defer(server.kill);
      return server;
    }

    const servers = await Promise.all(Array.from({ length: serverCount }, startServer));
    const owner = await servers[0].api.createOwner();
    const agent = await servers[0].api.createMember(owner);
    return {
      database: createDatabaseControls(database),
      mailServer,
      servers,
      startServer,
      owner,
      agent,
    };
  });
}
