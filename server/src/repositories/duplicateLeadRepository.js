export async function listLeadsWithPhone(database, { orgId, phone, limit }) {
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
