/** The second timeout frees the clock lock when the process that holds it stops responding. */
export async function setWriteTimeouts(client) {
  await client.query(
    "SET LOCAL lock_timeout = '10s'; SET LOCAL idle_in_transaction_session_timeout = '60s'",
  );
}

/** The initial value is logged too, because every value of the clock can become a snapshotAt. */
export async function insertClock(client, orgId) {
  await client.query(
    `WITH clock AS (INSERT INTO sync_clocks (org_id, synced_at) VALUES ($1, now()))
     INSERT INTO sync_ranges (org_id, first_synced_at, last_synced_at) VALUES ($1, now(), now())`,
    [orgId],
  );
}

/**
 * Locks the clock until the transaction ends. Returns the later of the clock and the current time,
 * in epoch microseconds, or null when the organization does not exist.
 */
export async function lockClock(client, orgId) {
  const { rows } = await client.query(
    `SELECT (extract(epoch FROM greatest(synced_at, clock_timestamp())) * 1000000)::bigint AS time
     FROM sync_clocks WHERE org_id = $1 FOR UPDATE`,
    [orgId],
  );
  return rows.length === 0 ? null : Number(rows[0].time);
}

/** Returns the clock as a sync timestamp, or null when the organization does not exist. */
export async function findClock(database, orgId) {
  const { rows } = await database.query(
    'SELECT to_cursor(synced_at) AS clock FROM sync_clocks WHERE org_id = $1',
    [orgId],
  );
  return rows[0]?.clock ?? null;
}

/** Sets the clock to range.last and logs range. Does nothing for a deleted organization. */
export async function advanceClock(client, orgId, range) {
  await client.query(
    `WITH clock AS (UPDATE sync_clocks SET synced_at = $3 WHERE org_id = $1 RETURNING org_id)
     INSERT INTO sync_ranges (org_id, first_synced_at, last_synced_at)
     SELECT org_id, $2, $3 FROM clock`,
    [orgId, range.first, range.last],
  );
}

/**
 * Replaces each organization's ranges that ended before cutoff with one that spans them. Deleting
 * them would reset every device whose snapshot is that old.
 */
export async function mergeRangesBefore(database, cutoff) {
  await database.query(
    `WITH spans AS (
       SELECT org_id, min(first_synced_at) AS first_synced_at, max(last_synced_at) AS last_synced_at
       FROM sync_ranges WHERE last_synced_at < $1
       GROUP BY org_id HAVING count(*) > 1
     ), deleted_ranges AS (
       DELETE FROM sync_ranges USING spans
       WHERE sync_ranges.org_id = spans.org_id AND sync_ranges.last_synced_at < spans.last_synced_at
     )
     UPDATE sync_ranges SET first_synced_at = spans.first_synced_at FROM spans
     WHERE sync_ranges.org_id = spans.org_id AND sync_ranges.last_synced_at = spans.last_synced_at`,
    [cutoff],
  );
}
