export async function listOrgIdsWithExpiredLeads(database, cutoff) {
  const { rows } = await database.query(
    'SELECT DISTINCT org_id FROM leads WHERE deleted AND NOT erased AND deleted_at < $1',
    [cutoff],
  );
  return rows.map(row => row.org_id);
}

export async function listExpiredLeadIds(database, { orgId, cutoff, limit }) {
  const { rows } = await database.query(
    `SELECT id FROM leads WHERE org_id = $1 AND deleted AND NOT erased AND deleted_at < $2
     LIMIT $3`,
    [orgId, cutoff, limit],
  );
  return rows.map(row => row.id);
}

export async function deleteLeadChildren(client, { orgId, leadIds }) {
  await client.query(
    `WITH deleted_follow_ups AS (DELETE FROM follow_ups WHERE org_id = $1 AND lead_id = ANY($2)),
       deleted_messages AS (DELETE FROM messages WHERE org_id = $1 AND lead_id = ANY($2))
     DELETE FROM activities WHERE org_id = $1 AND lead_id = ANY($2)`,
    [orgId, leadIds],
  );
}
