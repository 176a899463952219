CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  default_country text NOT NULL DEFAULT 'IN',
  currency text NOT NULL DEFAULT 'INR',
  time_zone text NOT NULL DEFAULT 'Asia/Kolkata',
  invite_code text UNIQUE,
  invite_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  synced_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX organizations_owner_id_index ON organizations (owner_id);

CREATE TABLE memberships (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- No foreign key: the row outlives a deleted account, so that history keeps a name.
  user_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'agent')),
  active boolean NOT NULL DEFAULT true,
  departed boolean NOT NULL DEFAULT false,
  display_name text NOT NULL,
  email text,
  joined_at timestamptz NOT NULL DEFAULT now(),
  -- The synced_at value of the latest role change. An older snapshot needs a full pull.
  role_changed_at timestamptz,
  synced_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (org_id, id),
  UNIQUE (user_id, org_id),
  CHECK (NOT (departed AND active))
);
CREATE INDEX memberships_synced_at_index ON memberships (org_id, synced_at);
