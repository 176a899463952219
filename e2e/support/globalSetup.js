import { startTestStack } from './testStack.js';

export default async function setUpTestStack() {
  const { apiUrl, databaseUrl, previewUrl, close } = await startTestStack();
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_DATABASE_URL = databaseUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;
  return close;
}
