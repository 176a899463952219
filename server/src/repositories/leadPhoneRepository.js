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

/** Returns `{ leadId, assigneeDisplayName }` for the oldest leads with phone that are not deleted. */
export async function listPhoneMatches(database, { orgId, phone, limit }) {
  const { rows } = await database.query(
    `SELECT leads.id AS "leadId", display_name AS "assigneeDisplayName"
     FROM leads
     LEFT JOIN memberships ON memberships.org_id = leads.org_id AND user_id = assignee_id
     WHERE leads.org_id = $1 AND phone = $2 AND NOT deleted
     ORDER BY created_at, leads.id
     LIMIT $3`,
    [orgId, phone, limit],
  );
  return rows;
}
