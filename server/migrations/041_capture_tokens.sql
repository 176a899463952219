CREATE TABLE capture_tokens (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Not hashed: the token is published on a website and permits only submitting an enquiry.
  token text NOT NULL UNIQUE,
  assignee_ids uuid[] NOT NULL,
  -- The position in the round-robin over assignee_ids.
  lead_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id)
);
