// An alert is withdrawn when its recipient loses the organization or every lead that it is about.
const IS_DELIVERABLE = `expires_at > now() AND (
  inbox.org_id IS NULL OR (
    EXISTS (
      SELECT FROM memberships WHERE org_id = inbox.org_id AND user_id = inbox.user_id AND active
    )
    AND (
      lead_ids = '{}'
      OR EXISTS (SELECT FROM list_alert_leads(inbox.org_id, inbox.user_id, kind, lead_ids))
    )
  )
)`;

const IS_AWAITING_EMAIL = `delivered_tokens = '{}' AND NOT emailed AND ${IS_DELIVERABLE}`;

export async function insertInboxMessage(client, { userId, message, leadIds, expiresAt }) {
  const { id, kind, title, body, data } = message;
  await client.query(
    `INSERT INTO inbox_messages (id, user_id, org_id, lead_ids, kind, title, body, data, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [id, userId, data.orgId, leadIds, kind, title, body, data, expiresAt],
  );
}

/** A message older than the installation is listed only while no installation has received it. */
export async function listUndeliveredMessages(database, { userId, token, limit }) {
  const { rows } = await database.query(
    `SELECT id, kind, title, body, data
     FROM inbox_messages AS inbox JOIN push_tokens USING (user_id)
     WHERE user_id = $1 AND token = $2 AND token <> ALL(delivered_tokens)
       AND (created_at >= registered_at OR delivered_tokens = '{}')
       AND ${IS_DELIVERABLE}
     ORDER BY created_at
     LIMIT $3`,
    [userId, token, limit],
  );
  return rows;
}

export async function markMessagesDelivered(database, { userId, token, messageIds }) {
  await database.query(
    `UPDATE inbox_messages SET delivered_tokens = array_append(delivered_tokens, $2)
     WHERE user_id = $1 AND id = ANY($3) AND $2 <> ALL(delivered_tokens)`,
    [userId, token, messageIds],
  );
}

/** Returns { kind, userId, orgId, email, organizationName }, or null when no email is due. */
export async function findAlertAwaitingEmail(database, messageId) {
  const { rows } = await database.query(
    `SELECT kind, user_id AS "userId", org_id AS "orgId", users.email,
       organizations.name AS "organizationName"
     FROM inbox_messages AS inbox
     JOIN users ON users.id = user_id
     JOIN organizations ON organizations.id = org_id
     LEFT JOIN notification_settings USING (user_id)
     WHERE inbox.id = $1 AND assignment_emails_enabled IS NOT FALSE AND ${IS_AWAITING_EMAIL}`,
    [messageId],
  );
  return rows[0] ?? null;
}

/** Marks all of the member's undelivered alerts as emailed, and returns their count. */
export async function markAlertsEmailed(client, { userId, orgId }) {
  const { rowCount } = await client.query(
    `UPDATE inbox_messages AS inbox SET emailed = true
     WHERE user_id = $1 AND org_id = $2 AND ${IS_AWAITING_EMAIL}`,
    [userId, orgId],
  );
  return rowCount;
}

export async function deleteExpiredMessages(database, now) {
  await database.query('DELETE FROM inbox_messages WHERE expires_at <= $1', [now]);
}
