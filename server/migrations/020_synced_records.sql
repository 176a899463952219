-- User ids have no foreign key, because history outlives a deleted account. References between
-- these tables are checked by the domain engine, under the organization's clock lock.

CREATE TABLE leads (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text NOT NULL,
  email text,
  source text NOT NULL,
  category_id uuid,
  tag_ids uuid[] NOT NULL,
  priority text NOT NULL,
  status text NOT NULL,
  lost_reason text,
  assignee_id uuid,
  created_by uuid,
  value numeric,
  notes text NOT NULL,
  distinct_lead_ids uuid[] NOT NULL,
  first_contact_at timestamptz,
  last_contact_at timestamptz,
  converted_at timestamptz,
  converted_by uuid,
  lost_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  deleted_at timestamptz,
  merged_into_id uuid,
  erased boolean NOT NULL,
  field_updated_at jsonb,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX leads_phone_index ON leads (org_id, phone) WHERE NOT deleted;
CREATE INDEX leads_trash_index ON leads (deleted_at) WHERE deleted AND NOT erased;

CREATE TABLE follow_ups (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  lead_id uuid NOT NULL,
  owner_id uuid,
  scheduled_by uuid,
  due_at timestamptz NOT NULL,
  type text NOT NULL,
  note text NOT NULL,
  state text NOT NULL,
  suggested boolean NOT NULL,
  completed_at timestamptz,
  completed_by uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX follow_ups_lead_id_index ON follow_ups (lead_id);
CREATE INDEX follow_ups_due_index ON follow_ups (owner_id, due_at) WHERE state = 'scheduled';

CREATE TABLE messages (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  lead_id uuid NOT NULL,
  user_id uuid,
  direction text NOT NULL,
  channel text NOT NULL,
  body text NOT NULL,
  at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX messages_lead_id_index ON messages (lead_id);

CREATE TABLE activities (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  lead_id uuid,
  user_id uuid,
  kind text NOT NULL,
  detail json NOT NULL,
  at timestamptz NOT NULL,
  outbox_item_id uuid,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX activities_lead_id_index ON activities (lead_id);

CREATE TABLE categories (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  color text NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE tags (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  merged_into_id uuid,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE templates (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE saved_views (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  name text NOT NULL,
  filter json NOT NULL,
  sort text NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);

-- The latest time at which a lead left a user's scope.
CREATE TABLE lead_removals (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  lead_id uuid NOT NULL,
  user_id uuid NOT NULL,
  removed_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, lead_id, user_id)
);

-- The format of Date.prototype.toISOString, which the domain compares as strings.
CREATE FUNCTION to_iso_string(value timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
