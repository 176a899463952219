import { RECORD_TABLES } from './recordTables.js';

// In each statement, $1 is the organization and $2 a JSON array of domain records. ROWS FROM pairs
// the records with the timestamps from $3 to $4.
const TIMESTAMPS = "generate_series($3::timestamptz, $4, '1 microsecond')";

const UPSERT_BY_ENTITY = {
  organization: `
    UPDATE organizations
    SET name = record.name, default_country = record.default_country, currency = record.currency,
      time_zone = record.time_zone, updated_at = record.updated_at,
      field_updated_at = record.field_updated_at, synced_at = record.synced_at
    FROM ROWS FROM (
      json_to_recordset($2) AS (name text, "defaultCountry" text, currency text, "timeZone" text,
        "updatedAt" timestamptz, "fieldUpdatedAt" jsonb),
      ${TIMESTAMPS}
    ) AS record (name, default_country, currency, time_zone, updated_at, field_updated_at, synced_at)
    WHERE id = $1`,

  category: `
    INSERT INTO categories (org_id, id, name, color, deleted, updated_at, field_updated_at, synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, name text, color text, deleted boolean,
        "updatedAt" timestamptz, "fieldUpdatedAt" jsonb),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET name = excluded.name, color = excluded.color, deleted = excluded.deleted,
      updated_at = excluded.updated_at, field_updated_at = excluded.field_updated_at,
      synced_at = excluded.synced_at`,

  tag: `
    INSERT INTO tags (org_id, id, name, merged_into_id, deleted, updated_at, field_updated_at,
      synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, name text, "mergedIntoId" uuid, deleted boolean,
        "updatedAt" timestamptz, "fieldUpdatedAt" jsonb),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET name = excluded.name, merged_into_id = excluded.merged_into_id, deleted = excluded.deleted,
      updated_at = excluded.updated_at, field_updated_at = excluded.field_updated_at,
      synced_at = excluded.synced_at`,

  template: `
    INSERT INTO templates (org_id, id, title, body, deleted, updated_at, field_updated_at, synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, title text, body text, deleted boolean,
        "updatedAt" timestamptz, "fieldUpdatedAt" jsonb),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET title = excluded.title, body = excluded.body, deleted = excluded.deleted,
      updated_at = excluded.updated_at, field_updated_at = excluded.field_updated_at,
      synced_at = excluded.synced_at`,

  savedView: `
    INSERT INTO saved_views (org_id, id, user_id, name, filter, sort, deleted, updated_at,
      field_updated_at, synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, "userId" uuid, name text, filter json, sort text,
        deleted boolean, "updatedAt" timestamptz, "fieldUpdatedAt" jsonb),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET name = excluded.name, filter = excluded.filter, sort = excluded.sort,
      deleted = excluded.deleted, updated_at = excluded.updated_at,
      field_updated_at = excluded.field_updated_at, synced_at = excluded.synced_at`,

  lead: `
    INSERT INTO leads (org_id, id, name, phone, email, source, category_id, tag_ids, priority,
      status, lost_reason, assignee_id, created_by, value, notes, distinct_lead_ids,
      first_contact_at, last_contact_at, converted_at, converted_by, lost_at, created_at,
      updated_at, deleted, deleted_at, merged_into_id, erased, field_updated_at, synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, name text, phone text, email text, source text,
        "categoryId" uuid, "tagIds" uuid[], priority text, status text, "lostReason" text,
        "assigneeId" uuid, "createdBy" uuid, value numeric, notes text, "distinctLeadIds" uuid[],
        "firstContactAt" timestamptz, "lastContactAt" timestamptz, "convertedAt" timestamptz,
        "convertedBy" uuid, "lostAt" timestamptz, "createdAt" timestamptz, "updatedAt" timestamptz,
        deleted boolean, "deletedAt" timestamptz, "mergedIntoId" uuid, erased boolean,
        "fieldUpdatedAt" jsonb),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET name = excluded.name, phone = excluded.phone, email = excluded.email,
      source = excluded.source, category_id = excluded.category_id, tag_ids = excluded.tag_ids,
      priority = excluded.priority, status = excluded.status, lost_reason = excluded.lost_reason,
      assignee_id = excluded.assignee_id, value = excluded.value, notes = excluded.notes,
      distinct_lead_ids = excluded.distinct_lead_ids, first_contact_at = excluded.first_contact_at,
      last_contact_at = excluded.last_contact_at, converted_at = excluded.converted_at,
      converted_by = excluded.converted_by, lost_at = excluded.lost_at,
      created_at = excluded.created_at, updated_at = excluded.updated_at,
      deleted = excluded.deleted, deleted_at = excluded.deleted_at,
      merged_into_id = excluded.merged_into_id, erased = excluded.erased,
      field_updated_at = excluded.field_updated_at, synced_at = excluded.synced_at`,

  followUp: `
    INSERT INTO follow_ups (org_id, id, lead_id, owner_id, scheduled_by, due_at, type, note, state,
      suggested, completed_at, completed_by, created_at, updated_at, field_updated_at, synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, "leadId" uuid, "ownerId" uuid, "scheduledBy" uuid,
        "dueAt" timestamptz, type text, note text, state text, suggested boolean,
        "completedAt" timestamptz, "completedBy" uuid, "createdAt" timestamptz,
        "updatedAt" timestamptz, "fieldUpdatedAt" jsonb),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET lead_id = excluded.lead_id, owner_id = excluded.owner_id,
      scheduled_by = excluded.scheduled_by, due_at = excluded.due_at, type = excluded.type,
      note = excluded.note, state = excluded.state, suggested = excluded.suggested,
      completed_at = excluded.completed_at, completed_by = excluded.completed_by,
      updated_at = excluded.updated_at, field_updated_at = excluded.field_updated_at,
      synced_at = excluded.synced_at`,

  // History is immutable, except that a merge moves it to another lead.
  message: `
    INSERT INTO messages (org_id, id, lead_id, user_id, direction, channel, body, at, synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, "leadId" uuid, "userId" uuid, direction text, channel text,
        body text, at timestamptz),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET lead_id = excluded.lead_id, synced_at = excluded.synced_at`,

  activity: `
    INSERT INTO activities (org_id, id, lead_id, user_id, kind, detail, at, outbox_item_id,
      synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS (id uuid, "leadId" uuid, "userId" uuid, kind text, detail json,
        at timestamptz, "outboxItemId" uuid),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET lead_id = excluded.lead_id, synced_at = excluded.synced_at`,

  leadRemoval: `
    INSERT INTO lead_removals (org_id, lead_id, user_id, removed_at, synced_at)
    SELECT $1, * FROM ROWS FROM (
      json_to_recordset($2) AS ("leadId" uuid, "userId" uuid, "removedAt" timestamptz),
      ${TIMESTAMPS}
    )
    ON CONFLICT (org_id, lead_id, user_id) DO UPDATE
    SET removed_at = excluded.removed_at, synced_at = excluded.synced_at`,
};

/** range has one timestamp for each of records. */
export async function upsertRecords(client, { orgId, entity, records, range }) {
  await client.query(UPSERT_BY_ENTITY[entity], [
    orgId,
    JSON.stringify(records),
    range.first,
    range.last,
  ]);
}

/** Gives the leads' rows of entity consecutive timestamps from firstSyncedAt. Returns their count. */
export async function restampLeadChildren(client, { orgId, entity, leadIds, firstSyncedAt }) {
  const { table } = RECORD_TABLES[entity];
  // A join on ctid stays linear when the planner underestimates the organization's row count.
  const { rowCount } = await client.query(
    `UPDATE ${table} SET synced_at = $3::timestamptz + children.index * interval '1 microsecond'
     FROM (
       SELECT ctid, row_number() OVER () - 1 AS index
       FROM ${table} WHERE org_id = $1 AND lead_id = ANY($2)
     ) AS children
     WHERE ${table}.ctid = children.ctid`,
    [orgId, leadIds, firstSyncedAt],
  );
  return rowCount;
}
