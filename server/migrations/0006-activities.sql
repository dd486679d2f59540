-- parent_owner_id copies the parent's owner, so that visibility needs no join.
-- The generated columns give the polymorphic parent real foreign keys.
CREATE TABLE activities (
  parent_type text NOT NULL,
  parent_id uuid NOT NULL,
  parent_owner_id uuid,
  kind text NOT NULL CHECK (kind IN ('note', 'call', 'email', 'task')),
  body text NOT NULL DEFAULT '',
  event jsonb,
  due_at timestamptz(3),
  done boolean NOT NULL DEFAULT false,
  assignee_id uuid,
  by_member_id uuid,
  at timestamptz(3) NOT NULL,
  lead_id uuid GENERATED ALWAYS AS (CASE WHEN parent_type = 'lead' THEN parent_id END) STORED,
  contact_id uuid GENERATED ALWAYS AS (CASE WHEN parent_type = 'contact' THEN parent_id END) STORED,
  opportunity_id uuid GENERATED ALWAYS AS (
    CASE WHEN parent_type = 'opportunity' THEN parent_id END
  ) STORED
);
CALL enable_sync('activities', 'activities', 'parent_owner_id');
ALTER TABLE activities
  ADD FOREIGN KEY (workspace_id, lead_id) REFERENCES leads ON DELETE CASCADE,
  ADD FOREIGN KEY (workspace_id, contact_id) REFERENCES contacts ON DELETE CASCADE,
  ADD FOREIGN KEY (workspace_id, opportunity_id) REFERENCES opportunities ON DELETE CASCADE,
  ADD FOREIGN KEY (workspace_id, assignee_id) REFERENCES members,
  ADD FOREIGN KEY (workspace_id, by_member_id) REFERENCES members;
CREATE INDEX ON activities (workspace_id, parent_id);
CREATE INDEX ON activities (workspace_id, lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON activities (workspace_id, contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON activities (workspace_id, opportunity_id) WHERE opportunity_id IS NOT NULL;
CREATE INDEX ON activities (workspace_id, assignee_id, due_at) WHERE kind = 'task' AND NOT done;

-- Updating the children puts them in the change feed: as changed for the new owner, and as
-- removed for the former one.
CREATE FUNCTION transfer_child_records() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activities SET
    parent_owner_id = NEW.owner_id,
    assignee_id = CASE
      WHEN kind = 'task' AND NOT done AND assignee_id IS NOT DISTINCT FROM OLD.owner_id
      THEN NEW.owner_id
      ELSE assignee_id
    END
  WHERE workspace_id = NEW.workspace_id AND parent_id = NEW.id AND parent_type = TG_ARGV[0];

  IF TG_ARGV[0] = 'opportunity' THEN
    UPDATE stage_changes SET parent_owner_id = NEW.owner_id
    WHERE workspace_id = NEW.workspace_id AND opportunity_id = NEW.id;
  END IF;

  DELETE FROM notifications
  WHERE workspace_id = NEW.workspace_id AND parent_id = NEW.id AND member_id = OLD.owner_id;

  RETURN NULL;
END $$;

CREATE TRIGGER transfer_children AFTER UPDATE OF owner_id ON leads
FOR EACH ROW WHEN (OLD.owner_id IS DISTINCT FROM NEW.owner_id)
EXECUTE FUNCTION transfer_child_records('lead');

CREATE TRIGGER transfer_children AFTER UPDATE OF owner_id ON opportunities
FOR EACH ROW WHEN (OLD.owner_id IS DISTINCT FROM NEW.owner_id)
EXECUTE FUNCTION transfer_child_records('opportunity');
