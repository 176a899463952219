const UPLOAD_TTL = '1 hour';

/** Replaces the member's previous upload. */
export async function upsertUpload(database, { orgId, userId, importId, fileName, content }) {
  await database.query(
    `INSERT INTO import_uploads (org_id, user_id, import_id, file_name, content)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (org_id, user_id) DO UPDATE
     SET import_id = $3, file_name = $4, content = $5, created_at = now()`,
    [orgId, userId, importId, fileName, content],
  );
}

export async function findUpload(database, { orgId, userId, importId }) {
  const { rows } = await database.query(
    `SELECT import_id AS "importId", file_name AS "fileName", content
     FROM import_uploads WHERE org_id = $1 AND user_id = $2 AND import_id = $3`,
    [orgId, userId, importId],
  );
  return rows[0] ?? null;
}

export async function deleteUpload(database, { orgId, userId, importId }) {
  await database.query(
    'DELETE FROM import_uploads WHERE org_id = $1 AND user_id = $2 AND import_id = $3',
    [orgId, userId, importId],
  );
}

export async function deleteExpiredUploads(database) {
  await database.query('DELETE FROM import_uploads WHERE created_at < now() - $1::interval', [
    UPLOAD_TTL,
  ]);
}
