/** Returns a Map from item id to status for those of itemIds that the user has had applied. */
export async function findItemStatuses(database, { orgId, userId, itemIds }) {
  // LIMIT forces one index lookup per id, whatever the table's statistics say.
  const { rows } = await database.query(
    `SELECT result.* FROM unnest($3::uuid[]) AS requested_id, LATERAL (
       SELECT item_id, status FROM outbox_results
       WHERE org_id = $1 AND user_id = $2 AND item_id = requested_id LIMIT 1
     ) AS result`,
    [orgId, userId, itemIds],
  );
  return new Map(rows.map(row => [row.item_id, row.status]));
}

export async function insertItemResults(client, { orgId, userId, results }) {
  await client.query(
    `INSERT INTO outbox_results (org_id, user_id, item_id, status)
     SELECT $1, $2, id, status FROM json_to_recordset($3) AS result (id uuid, status text)`,
    [orgId, userId, JSON.stringify(results)],
  );
}

export async function deleteItemResultsBefore(database, cutoff) {
  await database.query('DELETE FROM outbox_results WHERE created_at < $1', [cutoff]);
}
