/** Each of batches is a JSON array of rows. */
export async function insertBatches(client, { orgId, importId, batches }) {
  for (const [batchIndex, batch] of batches.entries()) {
    await client.query(
      `INSERT INTO import_batches (org_id, import_id, batch_index, lead_rows)
       VALUES ($1, $2, $3, $4)`,
      [orgId, importId, batchIndex, batch],
    );
  }
}

/** Deletes and returns the first waiting `{ batchIndex, rows }`, or null. */
export async function dequeueBatch(client, { orgId, importId }) {
  const result = await client.query(
    `DELETE FROM import_batches
     WHERE org_id = $1 AND import_id = $2 AND batch_index = (
       SELECT min(batch_index) FROM import_batches WHERE org_id = $1 AND import_id = $2
     )
     RETURNING batch_index AS "batchIndex", lead_rows AS rows`,
    [orgId, importId],
  );
  return result.rows[0] ?? null;
}

export async function deleteBatches(client, { orgId, importId }) {
  await client.query('DELETE FROM import_batches WHERE org_id = $1 AND import_id = $2', [
    orgId,
    importId,
  ]);
}

export async function insertImportedLeads(
  client,
  { orgId, importId, batchIndex, leadIds, nextSyncedAt },
) {
  await client.query(
    `INSERT INTO imported_leads (org_id, import_id, batch_index, lead_ids, next_synced_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [orgId, importId, batchIndex, leadIds, nextSyncedAt],
  );
}

/** Returns `{ userId, leadCount, leadId }` per assignee. leadId is null unless leadCount is 1. */
export async function countImportedLeadsByAssignee(database, { orgId, importId }) {
  const { rows } = await database.query(
    `SELECT assignee_id AS "userId", count(*)::integer AS "leadCount",
       CASE WHEN count(*) = 1 THEN min(id::text) END AS "leadId"
     FROM leads
     WHERE org_id = $1 AND assignee_id IS NOT NULL AND NOT deleted AND id IN (
       SELECT unnest(lead_ids) FROM imported_leads WHERE org_id = $1 AND import_id = $2
     )
     GROUP BY assignee_id`,
    [orgId, importId],
  );
  return rows;
}

/**
 * Deletes the record of one imported batch. Returns `{ leadIds, unchangedLeadIds }`, or null when
 * no batch remains. A lead is unchanged when neither it nor a child row was written since.
 */
export async function dequeueImportedLeads(client, { orgId, importId }) {
  const { rows } = await client.query(
    `DELETE FROM imported_leads
     WHERE org_id = $1 AND import_id = $2 AND batch_index = (
       SELECT min(batch_index) FROM imported_leads WHERE org_id = $1 AND import_id = $2
     )
     RETURNING lead_ids AS "leadIds", ARRAY(
       SELECT imported_id FROM unnest(lead_ids) AS imported_id
       WHERE next_synced_at > greatest(
         (SELECT synced_at FROM leads WHERE org_id = $1 AND id = imported_id),
         (SELECT max(synced_at) FILTER (WHERE org_id = $1) FROM follow_ups WHERE lead_id = imported_id),
         (SELECT max(synced_at) FILTER (WHERE org_id = $1) FROM activities WHERE lead_id = imported_id)
       )
     ) AS "unchangedLeadIds"`,
    [orgId, importId],
  );
  return rows[0] ?? null;
}
