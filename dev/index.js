// `npm run dev`: the API, an SMTP receiver and the browser preview, on the development database.
import { createApiClient } from './api/createApiClient.js';
import { startBackend } from './backend/startBackend.js';
import { countUsers } from './database/countUsers.js';
import { createDatabaseIfMissing } from './database/createDatabaseIfMissing.js';
import { getDatabaseUrl } from './database/databaseUrl.js';
import { startPreviewServer } from './preview/previewServer.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins.js';
import { startWithCleanup } from './startWithCleanup.js';

const MAX_PORT = 65535;

function readPort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 0 || port > MAX_PORT) {
    throw new Error(
      `${variableName} must be an integer from 0 to ${MAX_PORT}, received "${process.env[variableName]}"`,
    );
  }
  return port;
}

async function startServers(defer) {
  const host = process.env.HOST || '127.0.0.1';
  const apiPort = readPort('PORT', 4000);
  const previewPort = readPort('PREVIEW_PORT', 5173);
  const smtpPort = readPort('SMTP_PORT', 0);
  const databaseUrl = getDatabaseUrl();

  await createDatabaseIfMissing(databaseUrl);
  const backend = await startBackend({ databaseUrl, host, apiPort, smtpPort });
  defer(backend.close);

  if ((await countUsers(backend.pool)) === 0) {
    console.log('Seeding the database...');
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await seedDatabase(createApiClient({ apiUrl: backend.apiUrl }), { timeZone });
  }

  const preview = await startPreviewServer({ backend, command: 'serve', port: previewPort });
  defer(preview.close);
  return { previewUrl: preview.url, apiUrl: backend.apiUrl, smtpUrl: backend.smtpUrl };
}

function printSummary({ previewUrl, apiUrl, smtpUrl }) {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, displayName, description }) => `  ${email.padEnd(22)}${displayName}, ${description}`,
  );
  console.log(`
Leadlark is running. Press Ctrl+C to stop it.

  Preview   ${previewUrl}
  API       ${apiUrl}
  SMTP      ${smtpUrl} (the preview shows the received mail)

Test logins, all with the password ${TEST_PASSWORD}

${loginLines.join('\n')}
`);
}

try {
  const servers = await startWithCleanup(startServers);
  printSummary(servers);
  // The listeners stay registered, because npm forwards the terminal's signal a second time.
  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await servers.close();
} catch (error) {
  const isPortInUse = error.message.includes('already in use');
  console.error(
    isPortInUse
      ? `${error.message}. Choose another port with PORT, PREVIEW_PORT or SMTP_PORT.`
      : error.message,
  );
  process.exitCode = 1;
}
