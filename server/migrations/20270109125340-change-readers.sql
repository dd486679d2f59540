-- reader_ids holds each member who owns or owned the record, its parent or the parent's successor.
-- It is null where any reader of the entity can be concerned: in a table without an owner column,
-- and for a record that has not changed since the column was added.
ALTER TABLE record_changes ADD reader_ids uuid[], ADD parent_type text;

-- Arguments: the entity name, and the owner column or ''.
CREATE OR REPLACE FUNCTION log_record_change() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_workspace_id uuid := coalesce(NEW.workspace_id, OLD.workspace_id);
  commit_time timestamptz := advance_sync_clock(changed_workspace_id);
  owner_column text := TG_ARGV[1];
  changed_row jsonb;
  changed_parent_type text;
  former_owner_id uuid;
  member_ids uuid[];
BEGIN
  -- A workspace without a clock is being purged.
  IF commit_time IS NULL THEN
    RETURN NULL;
  END IF;

  IF owner_column <> '' THEN
    changed_row := CASE TG_OP WHEN 'DELETE' THEN to_jsonb(OLD) ELSE to_jsonb(NEW) END;
    IF TG_OP = 'UPDATE' THEN
      former_owner_id := nullif(to_jsonb(OLD) ->> owner_column, changed_row ->> owner_column);
    END IF;
    member_ids := ARRAY[(changed_row ->> owner_column)::uuid, former_owner_id];
  END IF;

  IF owner_column = 'parent_owner_id' THEN
    changed_parent_type := changed_row ->> 'parent_type';
  END IF;

  -- The second lookup omits workspace_id, so that the cached plan uses the GIN index in every
  -- workspace. A member id of another workspace would match no reader.
  IF changed_parent_type = 'lead' THEN
    member_ids := member_ids || ARRAY(
      SELECT owner_id FROM opportunities
      WHERE workspace_id = changed_workspace_id AND lead_id = (changed_row ->> 'parent_id')::uuid
      UNION ALL
      SELECT owner_id FROM opportunities
      WHERE other_lead_ids @> ARRAY[(changed_row ->> 'parent_id')::uuid]
    );
  END IF;

  INSERT INTO record_changes AS stored
    (workspace_id, entity, record_id, changed_at, deleted, former_owner_ids, reader_ids, parent_type)
  VALUES (
    changed_workspace_id, TG_ARGV[0], coalesce(NEW.id, OLD.id), commit_time, TG_OP = 'DELETE',
    array_remove(ARRAY[former_owner_id], NULL), array_remove(member_ids, NULL), changed_parent_type
  )
  ON CONFLICT (workspace_id, entity, record_id) DO UPDATE SET
    changed_at = excluded.changed_at,
    deleted = excluded.deleted,
    former_owner_ids =
      array_remove(stored.former_owner_ids, former_owner_id) || excluded.former_owner_ids,
    parent_type = excluded.parent_type,
    reader_ids = CASE
      WHEN excluded.reader_ids IS NULL THEN NULL
      -- The same transaction can have deleted a successor whose owner was never recorded.
      WHEN stored.reader_ids IS NULL AND excluded.deleted THEN NULL
      ELSE ARRAY(
        SELECT DISTINCT unnest(excluded.reader_ids || stored.reader_ids || stored.former_owner_ids)
      )
    END;

  RETURN NULL;
END $$;

-- An opportunity's owner reads its leads' activities. This puts them in the change feed: as changed
-- for the new owner, and as removed for the former one.
CREATE OR REPLACE FUNCTION log_lead_history_change() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_workspace_id uuid := coalesce(NEW.workspace_id, OLD.workspace_id);
  commit_time timestamptz := advance_sync_clock(changed_workspace_id);
  member_ids uuid[] := array_remove(ARRAY[OLD.owner_id, NEW.owner_id], NULL);
BEGIN
  -- A workspace without a clock is being purged.
  IF commit_time IS NULL THEN
    RETURN NULL;
  END IF;

  INSERT INTO record_changes AS stored
  SELECT workspace_id, 'activities', id, commit_time, false, array_remove(ARRAY[OLD.owner_id], NULL)
  FROM activities
  WHERE workspace_id = changed_workspace_id
    AND lead_id = ANY(ARRAY[OLD.lead_id, NEW.lead_id] || OLD.other_lead_ids || NEW.other_lead_ids)
  ON CONFLICT (workspace_id, entity, record_id) DO UPDATE SET
    changed_at = excluded.changed_at,
    former_owner_ids =
      array_remove(stored.former_owner_ids, OLD.owner_id) || excluded.former_owner_ids,
    reader_ids = CASE WHEN stored.reader_ids IS NOT NULL
      THEN ARRAY(SELECT DISTINCT unnest(stored.reader_ids || member_ids))
    END;

  RETURN NULL;
END $$;

DROP TRIGGER log_change ON notifications;
CREATE CONSTRAINT TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON notifications
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
EXECUTE FUNCTION log_record_change('notifications', 'member_id');
