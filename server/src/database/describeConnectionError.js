/** Names the variable, the host and the cause. Never includes the password. */
export function describeConnectionError(databaseUrl, error) {
  if (!URL.canParse(databaseUrl)) {
    return 'DATABASE_URL must have the form postgres://user:password@host:5432/database.';
  }
  const { hostname, port } = new URL(databaseUrl);
  // A host with several addresses fails with an AggregateError, whose message is empty.
  const cause = error.message || error.code;
  return (
    `Cannot connect to PostgreSQL at ${hostname || 'localhost'}:${port || 5432} (${cause}). ` +
    'Start PostgreSQL 15 or later there, or set DATABASE_URL to ' +
    'postgres://user:password@host:5432/database.'
  );
}
