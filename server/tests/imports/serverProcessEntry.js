// Runs in a child process. See startServerProcess.
import { startIntakeServer } from './intakeHelpers.js';

const server = await startIntakeServer({ databaseUrl: process.env.DATABASE_URL });
process.on('disconnect', () => process.exit());
process.send(server.url);
