CREATE TABLE imports (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  entity text NOT NULL,
  file_name text NOT NULL,
  sheet_name text,
  state text NOT NULL DEFAULT 'draft'
    CHECK (state IN ('draft', 'running', 'completed', 'failed', 'undoing', 'undone')),
  columns jsonb NOT NULL,
  preview jsonb NOT NULL,
  skipped_lines jsonb NOT NULL,
  mapping jsonb NOT NULL,
  tag text,
  run_workflows boolean NOT NULL DEFAULT false,
  row_count integer NOT NULL,
  created_count integer NOT NULL DEFAULT 0,
  duplicate_count integer NOT NULL DEFAULT 0,
  rejected_count integer NOT NULL DEFAULT 0,
  warning_count integer NOT NULL DEFAULT 0,
  undone_count integer NOT NULL DEFAULT 0,
  kept_count integer NOT NULL DEFAULT 0,
  last_undone_row_number integer,
  created_at timestamptz(3) NOT NULL,
  finished_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON imports (workspace_id, created_at, id);
CREATE INDEX imports_unfinished ON imports (state) WHERE state IN ('draft', 'running', 'undoing');

-- Parsed rows that wait for the import. The transaction that imports a chunk deletes it, so a job
-- that is interrupted continues with exactly the rows that are left.
CREATE TABLE import_chunks (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  import_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  rows_json text NOT NULL,
  PRIMARY KEY (workspace_id, import_id, chunk_index),
  FOREIGN KEY (workspace_id, import_id) REFERENCES imports ON DELETE CASCADE
);

-- The ids have no foreign keys: a row's outcome outlives its records.
CREATE TABLE import_rows (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  import_id uuid NOT NULL,
  row_number integer NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('created', 'duplicate', 'rejected')),
  label text NOT NULL,
  record_id uuid,
  owner_id uuid,
  created_contact_id uuid,
  issues jsonb NOT NULL,
  rejected_cells jsonb,
  PRIMARY KEY (workspace_id, import_id, row_number),
  FOREIGN KEY (workspace_id, import_id) REFERENCES imports ON DELETE CASCADE
);

-- Finds the contact of an imported opportunity that has no email.
CREATE INDEX ON contacts (workspace_id, lower(name));
