// Reads records as the domain engine needs them: with the edit times of their fields.
import { RECORD_TABLES } from './recordTables.js';

const ENTITIES_WITH_UNSENT_EDIT_TIMES = [
  'category',
  'tag',
  'template',
  'savedView',
  'organization',
];

function selectRecords(entity) {
  const { table, orgColumn, columns } = RECORD_TABLES[entity];
  const editTimes = ENTITIES_WITH_UNSENT_EDIT_TIMES.includes(entity)
    ? ', field_updated_at AS "fieldUpdatedAt"'
    : '';
  return `SELECT ${columns}${editTimes} FROM ${table} WHERE ${orgColumn} = $1`;
}

/** Returns the records that any item can refer to: { organization, membership, category, tag }. */
export async function listReferenceRecords(database, orgId) {
  const { rows } = await database.query(
    `WITH organization_records AS (${selectRecords('organization')}),
       membership_records AS (${selectRecords('membership')}),
       category_records AS (${selectRecords('category')}),
       tag_records AS (${selectRecords('tag')})
     SELECT
       (SELECT json_agg(organization_records) FROM organization_records) AS organization,
       (SELECT coalesce(json_agg(membership_records), '[]') FROM membership_records) AS membership,
       (SELECT coalesce(json_agg(category_records), '[]') FROM category_records) AS category,
       (SELECT coalesce(json_agg(tag_records), '[]') FROM tag_records) AS tag`,
    [orgId],
  );
  return rows[0];
}

export async function listRecordsByIds(database, { orgId, entity, ids }) {
  if (ids.length === 0) {
    return [];
  }
  // LIMIT forces one index lookup per id. For `id = ANY($2)`, the planner scans all the rows of an
  // organization that has outgrown its statistics.
  const { rows } = await database.query(
    `SELECT record.* FROM unnest($2::uuid[]) AS requested_id,
       LATERAL (${selectRecords(entity)} AND id = requested_id LIMIT 1) AS record`,
    [orgId, [...new Set(ids)]],
  );
  return rows;
}

/** entity is followUp, message or activity. */
export async function listLeadChildren(database, { orgId, entity, leadIds }) {
  if (leadIds.length === 0) {
    return [];
  }
  const { rows } = await database.query(`${selectRecords(entity)} AND lead_id = ANY($2)`, [
    orgId,
    leadIds,
  ]);
  return rows;
}

export async function listLeadRemovals(database, { orgId, userId, leadIds }) {
  if (leadIds.length === 0) {
    return [];
  }
  const { rows } = await database.query(
    `SELECT lead_id || ':' || user_id AS id, org_id AS "orgId", lead_id AS "leadId",
       user_id AS "userId", to_iso_string(removed_at) AS "removedAt"
     FROM lead_removals WHERE org_id = $1 AND user_id = $2 AND lead_id = ANY($3)`,
    [orgId, userId, leadIds],
  );
  return rows;
}
