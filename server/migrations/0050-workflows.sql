CREATE TABLE workflows (
  name text NOT NULL,
  trigger text NOT NULL
    CHECK (trigger IN ('lead_created', 'stage_changed', 'ticket_created', 'ticket_resolved')),
  conditions jsonb NOT NULL,
  actions jsonb NOT NULL,
  enabled boolean NOT NULL DEFAULT true
);
CALL enable_sync('workflows', 'workflows');

-- A run that another run caused has that run's origin_event_id. A record's runs execute in
-- sequence_number order.
CREATE TABLE workflow_runs (
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  workflow_id uuid NOT NULL,
  origin_event_id uuid NOT NULL,
  is_automated_mail boolean NOT NULL DEFAULT false,
  parent_type text NOT NULL,
  parent_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'succeeded', 'failed', 'stopped')),
  stop_reason text,
  steps jsonb NOT NULL
);
CALL enable_sync('workflow_runs', 'workflow-runs');
ALTER TABLE workflow_runs
  ADD FOREIGN KEY (workspace_id, workflow_id) REFERENCES workflows ON DELETE CASCADE;
CREATE INDEX ON workflow_runs (workspace_id, workflow_id, sequence_number);
CREATE INDEX ON workflow_runs (workspace_id, origin_event_id);
CREATE INDEX ON workflow_runs (workspace_id, parent_id, sequence_number) WHERE status = 'queued';
CREATE INDEX workflow_runs_finished ON workflow_runs (workspace_id, workflow_id, sequence_number)
  WHERE status <> 'queued';
