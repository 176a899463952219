// Runs in a child process. See startServerProcess.
import { startTestServer } from './testServer.js';

const server = await startTestServer({ databaseUrl: process.env.DATABASE_URL });
process.on('disconnect', () => process.exit());
process.send(server.url);
