import { IMPORT_RETENTION_DAYS } from '@leadlark/domain/limits';

const IMPORT_TTL = `${IMPORT_RETENTION_DAYS} days`;
const STALL_TIMEOUT = '30 seconds';
const MAX_LISTED_IMPORT_COUNT = 50;

const IMPORT_COLUMNS = `id, org_id AS "orgId", user_id AS "userId", file_name AS "fileName", status,
  row_count AS "rowCount", imported_count AS "importedCount", skipped_count AS "skippedCount",
  failed_count AS "failedCount", removed_count AS "removedCount", kept_count AS "keptCount",
  created_at AS "createdAt"`;

/** Returns false when the import already exists. */
export async function insertImport(database, leadImport) {
  const { orgId, importId, userId, fileName, settings, rowCount, failedCount, failedRowsCsv } =
    leadImport;
  const result = await database.query(
    `INSERT INTO lead_imports
       (org_id, id, user_id, file_name, settings, row_count, failed_count, failed_rows_csv)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING`,
    [orgId, importId, userId, fileName, settings, rowCount, failedCount, failedRowsCsv],
  );
  return result.rowCount === 1;
}

export async function findImport(database, { orgId, importId }) {
  const { rows } = await database.query(
    `SELECT ${IMPORT_COLUMNS} FROM lead_imports WHERE org_id = $1 AND id = $2`,
    [orgId, importId],
  );
  return rows[0] ?? null;
}

/** Returns the import with the fields that only its job needs, locked until the transaction ends. */
export async function lockImport(client, { orgId, importId }) {
  const { rows } = await client.query(
    `SELECT ${IMPORT_COLUMNS}, settings, distributed_count AS "distributedCount"
     FROM lead_imports WHERE org_id = $1 AND id = $2 FOR UPDATE`,
    [orgId, importId],
  );
  return rows[0] ?? null;
}

/** A null userId lists the imports of all members. */
export async function listImports(database, { orgId, userId }) {
  const { rows } = await database.query(
    `SELECT ${IMPORT_COLUMNS} FROM lead_imports
     WHERE org_id = $1 AND ($2::uuid IS NULL OR user_id = $2)
     ORDER BY created_at DESC LIMIT $3`,
    [orgId, userId, MAX_LISTED_IMPORT_COUNT],
  );
  return rows;
}

export async function findFailedRowsCsv(database, { orgId, importId }) {
  const { rows } = await database.query(
    'SELECT failed_rows_csv AS csv FROM lead_imports WHERE org_id = $1 AND id = $2',
    [orgId, importId],
  );
  return rows[0]?.csv ?? null;
}

/** Saves the status, counts and settings of a record from lockImport. */
export async function updateImportProgress(client, leadImport) {
  await client.query(
    `UPDATE lead_imports
     SET status = $3, imported_count = $4, skipped_count = $5, removed_count = $6, kept_count = $7,
       distributed_count = $8, settings = $9, resume_count = 0, updated_at = now()
     WHERE org_id = $1 AND id = $2`,
    [
      leadImport.orgId,
      leadImport.id,
      leadImport.status,
      leadImport.importedCount,
      leadImport.skippedCount,
      leadImport.removedCount,
      leadImport.keptCount,
      leadImport.distributedCount,
      leadImport.settings,
    ],
  );
}

/** Counts a resumption of each stalled import, and fails those that have reached maxResumeCount. */
export async function claimStalledImports(client, maxResumeCount) {
  const { rows } = await client.query(
    `UPDATE lead_imports
     SET resume_count = resume_count + 1, updated_at = now(),
       status = CASE WHEN resume_count < $2 THEN status ELSE 'failed' END
     WHERE status IN ('running', 'undoing') AND updated_at < now() - $1::interval
     RETURNING org_id AS "orgId", id AS "importId", status`,
    [STALL_TIMEOUT, maxResumeCount],
  );
  return rows;
}

export async function deleteExpiredImports(database) {
  await database.query(
    'DELETE FROM lead_imports WHERE created_at < now() - $1::interval AND status <> $2',
    [IMPORT_TTL, 'undoing'],
  );
}
