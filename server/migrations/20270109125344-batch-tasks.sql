CREATE TABLE batch_tasks (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  payload jsonb NOT NULL,
  actor jsonb NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

-- Both are set while a batch task moves the opportunities out of a deleted stage or pipeline.
ALTER TABLE stages ADD replacement_stage_id uuid;
ALTER TABLE pipelines ADD is_deleting boolean NOT NULL DEFAULT false;
