import pg from 'pg';

/** Returns a checksum per table, to show that a request wrote nothing. Rate limits are left out. */
export async function readTableChecksums(pool) {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'",
  );
  const columns = tables
    .map(table => pg.escapeIdentifier(table.tablename))
    .map(name => `(SELECT sum(hashtextextended(${name}::text, 0)) FROM ${name}) AS ${name}`);
  const { rows } = await pool.query(`SELECT ${columns.join(', ')}`);
  return rows[0];
}
