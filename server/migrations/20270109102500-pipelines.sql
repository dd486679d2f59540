CREATE TABLE pipelines (name text NOT NULL, "order" integer NOT NULL);
CALL enable_sync('pipelines', 'pipelines');
ALTER TABLE stages ADD pipeline_id uuid;

-- The change feed's triggers serve one workspace in a transaction. A new epoch makes phones pull again.
ALTER TABLE pipelines DISABLE TRIGGER USER;
ALTER TABLE stages DISABLE TRIGGER USER;

INSERT INTO pipelines (workspace_id, id, name, "order")
SELECT id, gen_random_uuid(), 'Sales', 0 FROM workspaces;

UPDATE stages SET pipeline_id = pipelines.id
FROM pipelines WHERE pipelines.workspace_id = stages.workspace_id;

INSERT INTO record_changes (workspace_id, entity, record_id, changed_at, deleted)
SELECT workspace_id, 'pipelines', id, changed_at, false
FROM pipelines JOIN sync_clocks USING (workspace_id);

UPDATE sync_clocks SET epoch = gen_random_uuid();

ALTER TABLE pipelines ENABLE TRIGGER USER;
ALTER TABLE stages ENABLE TRIGGER USER;
ALTER TABLE stages
  ALTER pipeline_id SET NOT NULL,
  ADD FOREIGN KEY (workspace_id, pipeline_id) REFERENCES pipelines;

CREATE TABLE targets (
  member_id uuid NOT NULL,
  month text NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount >= 0)
);
CALL enable_sync('targets', 'targets', 'member_id');
ALTER TABLE targets
  ADD FOREIGN KEY (workspace_id, member_id) REFERENCES members,
  ADD UNIQUE (workspace_id, month, member_id);

-- The close date before the latest postponement, and the time of that edit.
ALTER TABLE opportunities ADD slipped_from_date date, ADD slipped_at timestamptz(3);
CREATE INDEX ON opportunities (workspace_id, slipped_at) WHERE slipped_at IS NOT NULL;

CREATE INDEX open_complaints ON tickets (workspace_id) INCLUDE (contact_id, company_id)
  WHERE type = 'complaint' AND status <> 'resolved';

-- Each row is a signed change of one owner's open amount in one pipeline. The ids have no foreign
-- keys, because the rows outlive their records. A move between owners or pipelines is two rows,
-- each of which names the other's side in its counterpart columns.
CREATE TABLE pipeline_movements (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  opportunity_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('added', 'resized', 'won', 'lost', 'removed')),
  amount numeric(12, 2) NOT NULL,
  owner_id uuid,
  pipeline_id uuid NOT NULL,
  counterpart_owner_id uuid,
  counterpart_pipeline_id uuid,
  -- The server's time, so that a late offline edit does not change a period that has ended.
  at timestamptz NOT NULL DEFAULT statement_timestamp(),
  edited_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON pipeline_movements (workspace_id, at)
  INCLUDE (kind, amount, owner_id, pipeline_id, counterpart_owner_id, counterpart_pipeline_id);
CREATE INDEX ON pipeline_movements (workspace_id, at) WHERE kind = 'resized';
