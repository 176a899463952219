const SETTINGS_COLUMNS = `time_zone AS "timeZone",
  to_char(summary_time, 'HH24:MI') AS "summaryTime",
  daily_summary_enabled AS "dailySummaryEnabled",
  assignment_alerts_enabled AS "assignmentAlertsEnabled",
  assignment_emails_enabled AS "assignmentEmailsEnabled"`;

export async function findNotificationSettings(database, userId) {
  const { rows } = await database.query(
    `SELECT ${SETTINGS_COLUMNS} FROM notification_settings WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

/** Keeps the stored next_summary_at, which may be due, unless the time or the zone changes. */
export async function upsertNotificationSettings(database, { userId, settings, nextSummaryAt }) {
  await database.query(
    `INSERT INTO notification_settings AS stored (user_id, time_zone, summary_time,
       daily_summary_enabled, assignment_alerts_enabled, assignment_emails_enabled, next_summary_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id) DO UPDATE
     SET time_zone = $2, summary_time = $3, daily_summary_enabled = $4,
       assignment_alerts_enabled = $5, assignment_emails_enabled = $6,
       next_summary_at = CASE
         WHEN stored.time_zone = $2 AND stored.summary_time = $3 THEN stored.next_summary_at
         ELSE $7
       END`,
    [
      userId,
      settings.timeZone,
      settings.summaryTime,
      settings.dailySummaryEnabled,
      settings.assignmentAlertsEnabled,
      settings.assignmentEmailsEnabled,
      nextSummaryAt,
    ],
  );
}

/** Locks and returns the settings of one user whose summary time has passed, or null. */
export async function lockNextDueSettings(client, now) {
  const { rows } = await client.query(
    `SELECT user_id AS "userId", ${SETTINGS_COLUMNS},
       to_char(last_summary_date, 'YYYY-MM-DD') AS "lastSummaryDate"
     FROM notification_settings WHERE next_summary_at <= $1
     ORDER BY next_summary_at LIMIT 1
     FOR UPDATE SKIP LOCKED`,
    [now],
  );
  return rows[0] ?? null;
}

export async function updateSummarySchedule(client, { userId, nextSummaryAt, lastSummaryDate }) {
  await client.query(
    `UPDATE notification_settings SET next_summary_at = $2, last_summary_date = $3
     WHERE user_id = $1`,
    [userId, nextSummaryAt, lastSummaryDate],
  );
}
