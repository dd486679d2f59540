CREATE FUNCTION remove_duplicate_ids(ids uuid[]) RETURNS uuid[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN ARRAY(SELECT DISTINCT unnest(ids));
END $$;

-- Arguments: the entity name, and the owner column or ''. It runs for each row under the workspace's
-- clock lock, so it names the owner columns: to_jsonb(NEW) would convert every value of the row.
CREATE OR REPLACE FUNCTION log_record_change() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_workspace_id uuid := coalesce(NEW.workspace_id, OLD.workspace_id);
  commit_time timestamptz := advance_sync_clock(changed_workspace_id);
  changed_parent_type text;
  changed_parent_id uuid;
  -- The new owner, then the old one.
  owner_ids uuid[];
  former_owner_id uuid;
  member_ids uuid[];
BEGIN
  -- A workspace without a clock is being purged.
  IF commit_time IS NULL THEN
    RETURN NULL;
  END IF;

  CASE TG_ARGV[1]
    WHEN '' THEN NULL;
    WHEN 'owner_id' THEN owner_ids := ARRAY[NEW.owner_id, OLD.owner_id];
    WHEN 'member_id' THEN owner_ids := ARRAY[NEW.member_id, OLD.member_id];
    WHEN 'parent_owner_id' THEN owner_ids := ARRAY[NEW.parent_owner_id, OLD.parent_owner_id];
  END CASE;

  IF TG_OP = 'UPDATE' THEN
    former_owner_id := nullif(owner_ids[2], owner_ids[1]);
  END IF;
  IF owner_ids IS NOT NULL THEN
    member_ids := ARRAY[owner_ids[1], nullif(owner_ids[2], owner_ids[1])];
  END IF;

  IF TG_ARGV[0] IN ('activities', 'sequence-enrollments') THEN
    changed_parent_type := coalesce(NEW.parent_type, OLD.parent_type);
    changed_parent_id := coalesce(NEW.parent_id, OLD.parent_id);
  END IF;

  -- The second lookup omits workspace_id, so that the cached plan uses the GIN index in every
  -- workspace. A member id of another workspace would match no reader.
  IF changed_parent_type = 'lead' THEN
    member_ids := member_ids || ARRAY(
      SELECT owner_id FROM opportunities
      WHERE workspace_id = changed_workspace_id AND lead_id = changed_parent_id
      UNION ALL
      SELECT owner_id FROM opportunities WHERE other_lead_ids @> ARRAY[changed_parent_id]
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
      WHEN stored.reader_ids @> excluded.reader_ids THEN stored.reader_ids
      ELSE remove_duplicate_ids(excluded.reader_ids || stored.reader_ids || stored.former_owner_ids)
    END;

  RETURN NULL;
END $$;
