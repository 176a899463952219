/** Returns the leads that are not deleted and have one of the phones, newest first. */
export async function listLeadsByPhones(database, { orgId, phones }) {
  const { rows } = await database.query(
    `SELECT id, name, phone, status, assignee_id AS "assigneeId", created_by AS "createdBy"
     FROM leads WHERE org_id = $1 AND phone = ANY($2) AND NOT deleted
     ORDER BY created_at DESC`,
    [orgId, phones],
  );
  return rows;
}
