-- The id that an imported record had in its file. A file does not name the tool that it came from,
-- so one source_id can belong to several records.
CREATE TABLE source_ids (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  record_id uuid NOT NULL,
  source_id text NOT NULL,
  entity text NOT NULL,
  PRIMARY KEY (workspace_id, record_id, source_id)
);
CREATE INDEX ON source_ids (workspace_id, source_id);
