-- The contract lists the triggers.
ALTER TABLE workflows DROP CONSTRAINT workflows_trigger_check;

-- A save writes one row, however many workflows match. A worker replaces it with their runs.
CREATE TABLE workflow_events (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  trigger text NOT NULL,
  workflow_ids uuid[] NOT NULL,
  parent_type text NOT NULL,
  parent_id uuid NOT NULL,
  run_values jsonb NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON workflow_events (workspace_id, parent_id);
