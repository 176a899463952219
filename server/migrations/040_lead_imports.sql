-- The file that a member is previewing. A new upload replaces it; starting the import deletes it.
CREATE TABLE import_uploads (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  user_id uuid NOT NULL,
  import_id uuid NOT NULL,
  file_name text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, user_id)
);

CREATE TABLE lead_imports (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  file_name text NOT NULL,
  status text NOT NULL DEFAULT 'running'
    CHECK (status IN ('running', 'completed', 'undoing', 'undone', 'failed')),
  settings jsonb NOT NULL,
  row_count integer NOT NULL,
  failed_count integer NOT NULL,
  failed_rows_csv text,
  imported_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  removed_count integer NOT NULL DEFAULT 0,
  kept_count integer NOT NULL DEFAULT 0,
  -- The position in the round-robin over settings.assigneeIds.
  distributed_count integer NOT NULL DEFAULT 0,
  -- The number of times that the job was enqueued again since the last progress.
  resume_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id)
);
CREATE INDEX lead_imports_active_index ON lead_imports (updated_at)
  WHERE status IN ('running', 'undoing');

-- Rows that wait for the job. The transaction that creates a batch's leads deletes the batch.
CREATE TABLE import_batches (
  org_id uuid NOT NULL,
  import_id uuid NOT NULL,
  batch_index integer NOT NULL,
  lead_rows json NOT NULL,
  PRIMARY KEY (org_id, import_id, batch_index),
  FOREIGN KEY (org_id, import_id) REFERENCES lead_imports ON DELETE CASCADE
);

CREATE TABLE imported_leads (
  org_id uuid NOT NULL,
  import_id uuid NOT NULL,
  batch_index integer NOT NULL,
  lead_ids uuid[] NOT NULL,
  -- A lead or child row with this synced_at or a later one was written after the import.
  next_synced_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, import_id, batch_index),
  FOREIGN KEY (org_id, import_id) REFERENCES lead_imports ON DELETE CASCADE
);
