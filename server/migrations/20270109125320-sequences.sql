CREATE TABLE sequences (
  name text NOT NULL,
  enabled boolean NOT NULL DEFAULT true,
  send_window jsonb,
  steps jsonb NOT NULL
);
CALL enable_sync('sequences', 'sequences');

-- sequence_id has no foreign key, because a job deletes a deleted sequence's enrollments in batches.
-- An active enrollment has no next_step_at while its email is queued.
CREATE TABLE sequence_enrollments (
  sequence_id uuid NOT NULL,
  parent_type text NOT NULL CHECK (parent_type IN ('lead', 'contact')),
  parent_id uuid NOT NULL,
  parent_owner_id uuid,
  by_member_id uuid,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'completed', 'stopped')),
  stop_reason text,
  step_results jsonb NOT NULL DEFAULT '[]',
  next_step_at timestamptz(3),
  has_replied boolean NOT NULL DEFAULT false
);
CALL enable_sync('sequence_enrollments', 'sequence-enrollments', 'parent_owner_id');
CREATE INDEX ON sequence_enrollments (workspace_id, parent_id);
CREATE INDEX ON sequence_enrollments (workspace_id, sequence_id, created_at, id);
CREATE INDEX ON sequence_enrollments USING gin (step_results jsonb_path_ops);
CREATE INDEX sequence_enrollments_due ON sequence_enrollments (workspace_id, sequence_id, next_step_at)
  WHERE status = 'active';

CREATE FUNCTION transfer_enrollments() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sequence_enrollments SET parent_owner_id = NEW.owner_id
  WHERE workspace_id = NEW.workspace_id AND parent_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER transfer_enrollments AFTER UPDATE OF owner_id ON leads
FOR EACH ROW WHEN (OLD.owner_id IS DISTINCT FROM NEW.owner_id)
EXECUTE FUNCTION transfer_enrollments();
