-- The latest synced_at of each organization. Every write transaction locks this row first.
CREATE TABLE sync_clocks (
  -- Deferred, because the write that inserts an organization starts by inserting its clock.
  org_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  synced_at timestamptz NOT NULL
);

-- The synced_at values of each write transaction. A device whose snapshot is in no range has seen a
-- transaction that a database restore has undone.
CREATE TABLE sync_ranges (
  org_id uuid NOT NULL REFERENCES sync_clocks ON DELETE CASCADE,
  first_synced_at timestamptz NOT NULL,
  last_synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, last_synced_at)
);

CREATE TABLE outbox_results (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  item_id uuid NOT NULL,
  user_id uuid NOT NULL,
  status text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, item_id, user_id)
);

-- The predicates are always true. They hide these indexes from queries that do not filter on
-- synced_at: before a new organization is in the statistics, the planner would otherwise scan all
-- of its rows through them to find one id.
CREATE INDEX leads_synced_at_index ON leads (org_id, synced_at) WHERE synced_at IS NOT NULL;
CREATE INDEX follow_ups_synced_at_index ON follow_ups (org_id, synced_at) WHERE synced_at IS NOT NULL;
CREATE INDEX messages_synced_at_index ON messages (org_id, synced_at) WHERE synced_at IS NOT NULL;
CREATE INDEX activities_synced_at_index ON activities (org_id, synced_at) WHERE synced_at IS NOT NULL;

CREATE INDEX categories_synced_at_index ON categories (org_id, synced_at);
CREATE INDEX tags_synced_at_index ON tags (org_id, synced_at);
CREATE INDEX templates_synced_at_index ON templates (org_id, synced_at);
CREATE INDEX saved_views_synced_at_index ON saved_views (org_id, synced_at);
CREATE INDEX lead_removals_synced_at_index ON lead_removals (org_id, synced_at);
CREATE INDEX organizations_synced_at_index ON organizations (id, synced_at);

-- One entry per synced row, with what decides its visibility and the size of its unbounded text.
-- Every branch needs an index on (org_id, synced_at), so that a pull merges them without sorting.
CREATE VIEW sync_entries (entity, org_id, synced_at, id, lead_id, user_id, text_byte_count) AS
SELECT text 'lead', org_id, synced_at, id, id, NULL::uuid,
  octet_length(notes) + 39 * (cardinality(tag_ids) + cardinality(distinct_lead_ids))
FROM leads
UNION ALL
SELECT text 'followUp', org_id, synced_at, id, lead_id, NULL::uuid, octet_length(note)
FROM follow_ups
UNION ALL
SELECT text 'message', org_id, synced_at, id, lead_id, NULL::uuid, octet_length(body)
FROM messages
UNION ALL
SELECT text 'activity', org_id, synced_at, id, lead_id, NULL::uuid, octet_length(detail::text)
FROM activities
UNION ALL
SELECT text 'category', org_id, synced_at, id, NULL::uuid, NULL::uuid, 0
FROM categories
UNION ALL
SELECT text 'tag', org_id, synced_at, id, NULL::uuid, NULL::uuid, 0
FROM tags
UNION ALL
SELECT text 'template', org_id, synced_at, id, NULL::uuid, NULL::uuid, octet_length(body)
FROM templates
UNION ALL
SELECT text 'savedView', org_id, synced_at, id, NULL::uuid, user_id, octet_length(filter::text)
FROM saved_views
UNION ALL
SELECT text 'membership', org_id, synced_at, id, NULL::uuid, NULL::uuid, 0
FROM memberships
UNION ALL
SELECT text 'organization', id, synced_at, id, NULL::uuid, NULL::uuid, 0
FROM organizations
UNION ALL
SELECT text 'leadRemoval', org_id, synced_at, lead_id, lead_id, user_id, 0
FROM lead_removals;

-- A cursor keeps the microseconds that a JavaScript Date would drop.
CREATE FUNCTION to_cursor(value timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"');
