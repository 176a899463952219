-- One row per installation. The token is removed when the session that registered it ends.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  registered_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX push_tokens_user_id_index ON push_tokens (user_id);
CREATE INDEX push_tokens_session_id_index ON push_tokens (session_id);

-- A user without a row has the default settings and no scheduled summary.
CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  time_zone text NOT NULL,
  summary_time time NOT NULL,
  daily_summary_enabled boolean NOT NULL,
  assignment_alerts_enabled boolean NOT NULL,
  assignment_emails_enabled boolean NOT NULL,
  next_summary_at timestamptz NOT NULL,
  -- In the user's time zone.
  last_summary_date date
);
CREATE INDEX notification_settings_next_summary_at_index ON notification_settings (next_summary_at);

CREATE TABLE inbox_messages (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for a daily summary, which covers all of the user's organizations.
  org_id uuid REFERENCES organizations ON DELETE CASCADE,
  lead_ids uuid[] NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  data jsonb NOT NULL,
  delivered_tokens text[] NOT NULL DEFAULT '{}',
  emailed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX inbox_messages_user_id_index ON inbox_messages (user_id, created_at);
CREATE INDEX inbox_messages_org_id_index ON inbox_messages (org_id);

-- A bulk action spans several requests. Only the one that inserts this row sends the alert.
CREATE TABLE bulk_alerts (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  bulk_id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, bulk_id, user_id, kind)
);

-- The leads of an alert that still concern its recipient, checked on sending and again on reading.
-- An enquiry concerns whoever can see the lead; any other alert concerns only the assignee.
CREATE FUNCTION list_alert_leads(alert_org_id uuid, recipient_id uuid, kind text, lead_ids uuid[])
RETURNS TABLE (id uuid, name text) LANGUAGE sql STABLE AS $$
  SELECT leads.id, leads.name
  FROM leads JOIN memberships USING (org_id)
  WHERE org_id = alert_org_id AND user_id = recipient_id AND leads.id = ANY(lead_ids)
    AND NOT deleted
    AND (assignee_id = recipient_id
      OR (kind = 'enquiry_received' AND (role <> 'agent' OR created_by = recipient_id)))
$$;
