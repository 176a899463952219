/** Returns { organizationName, alertsEnabled }, or null unless the user is an active member. */
export async function findAlertRecipient(database, { orgId, userId }) {
  const { rows } = await database.query(
    `SELECT organizations.name AS "organizationName",
       assignment_alerts_enabled IS NOT FALSE AS "alertsEnabled"
     FROM memberships
     JOIN organizations ON organizations.id = org_id
     LEFT JOIN notification_settings USING (user_id)
     WHERE org_id = $1 AND user_id = $2 AND active`,
    [orgId, userId],
  );
  return rows[0] ?? null;
}

/** Returns the { id, name } of those leads about which the user may get an alert of this kind. */
export async function listAlertLeads(database, { orgId, userId, kind, leadIds }) {
  const { rows } = await database.query('SELECT id, name FROM list_alert_leads($1, $2, $3, $4)', [
    orgId,
    userId,
    kind,
    leadIds,
  ]);
  return rows;
}

/** Records that the user was alerted to the bulk actions. Returns the ids not recorded before. */
export async function claimBulkAlerts(client, { orgId, userId, kind, bulkIds }) {
  if (bulkIds.length === 0) {
    return [];
  }
  const { rows } = await client.query(
    `INSERT INTO bulk_alerts (org_id, user_id, kind, bulk_id) SELECT $1, $2, $3, unnest($4::uuid[])
     ON CONFLICT DO NOTHING
     RETURNING bulk_id AS "bulkId"`,
    [orgId, userId, kind, bulkIds],
  );
  return rows.map(row => row.bulkId);
}

export async function deleteBulkAlertsBefore(database, cutoff) {
  await database.query('DELETE FROM bulk_alerts WHERE created_at < $1', [cutoff]);
}
