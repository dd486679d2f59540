-- old_values and new_values map field paths to values. An update has its changed fields in both, a
-- creation only new_values and a deletion only old_values.
CREATE TABLE history_entries (
  workspace_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  op text NOT NULL CHECK (op IN ('create', 'update', 'delete')),
  old_values jsonb,
  new_values jsonb,
  actor_type text NOT NULL CHECK (actor_type IN ('member', 'api_key', 'system')),
  -- The member, the API key, or the record that actor_cause refers to.
  actor_id uuid,
  actor_cause text,
  -- The server's time, read while the record is locked, so one record's entries never go back.
  at timestamptz(3) NOT NULL DEFAULT statement_timestamp(),
  -- When the user made the edit, which is earlier for an offline edit.
  edited_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, sequence_number)
);
CREATE INDEX ON history_entries (workspace_id, record_id, sequence_number);

ALTER TABLE workspaces ADD history_started_at timestamptz(3) NOT NULL DEFAULT now();

-- This replaces a foreign key, whose check would run once for each imported row.
CREATE FUNCTION delete_workspace_history() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM history_entries WHERE workspace_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_history AFTER DELETE ON workspaces
FOR EACH ROW EXECUTE FUNCTION delete_workspace_history();

-- A trigger writes only derived values. transferOpenTasks moves a task's assignee.
CREATE OR REPLACE FUNCTION transfer_child_records() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activities SET parent_owner_id = NEW.owner_id
  WHERE workspace_id = NEW.workspace_id AND parent_id = NEW.id AND parent_type = TG_ARGV[0];

  IF TG_ARGV[0] = 'opportunity' THEN
    UPDATE stage_changes SET parent_owner_id = NEW.owner_id
    WHERE workspace_id = NEW.workspace_id AND opportunity_id = NEW.id;
  END IF;

  DELETE FROM notifications
  WHERE workspace_id = NEW.workspace_id AND parent_id = NEW.id AND member_id = OLD.owner_id;

  RETURN NULL;
END $$;
