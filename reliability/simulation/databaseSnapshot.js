// A backup and restore that take milliseconds. tests/backupRestore.test.js covers pg_dump itself.

/** Returns `[{ table, json }]` in creation order, so that a table follows those it references. */
export async function createDatabaseSnapshot(pool) {
  const { rows: tables } = await pool.query(
    `SELECT relname AS name FROM pg_class
     WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' ORDER BY oid`,
  );
  const columns = tables.map(
    ({ name }) => `(SELECT json_agg(${name})::text FROM ${name}) AS ${name}`,
  );
  const { rows } = await pool.query(`SELECT ${columns.join(', ')}`);
  return tables.map(({ name }) => ({ table: name, json: rows[0][name] }));
}

export async function restoreDatabaseSnapshot(pool, snapshot) {
  const deletions = snapshot.map(({ table }) => `DELETE FROM ${table}`).reverse();
  await pool.query(deletions.join('; '));
  for (const { table, json } of snapshot.filter(entry => entry.json !== null)) {
    await pool.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
      [json],
    );
  }
}
