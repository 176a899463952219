/** Runs callback(client) in a transaction and returns its result. Rolls back when it throws. */
export async function withTransaction(pool, callback, { isolationLevel = 'READ COMMITTED' } = {}) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(queryError => {
      rollbackError = queryError;
    });
    throw error;
  } finally {
    // With an error argument, the pool destroys the connection instead of reusing it.
    client.release(rollbackError);
  }
}
