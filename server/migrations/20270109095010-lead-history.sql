-- lead_id is the first lead that was converted into the record, and other_lead_ids are the rest.
ALTER TABLE contacts ADD other_lead_ids uuid[] NOT NULL DEFAULT '{}';
ALTER TABLE opportunities
  ADD other_lead_ids uuid[] NOT NULL DEFAULT '{}',
  ADD participants jsonb NOT NULL DEFAULT '[]';

CREATE INDEX ON contacts USING gin (other_lead_ids) WITH (gin_pending_list_limit = 64);
CREATE INDEX ON opportunities USING gin (other_lead_ids) WITH (gin_pending_list_limit = 64);
CREATE INDEX ON opportunities USING gin (jsonb_path_query_array(participants, '$.contactId'))
  WITH (gin_pending_list_limit = 64);

-- An opportunity's owner reads its leads' activities. This puts them in the change feed: as changed
-- for the new owner, and as removed for the former one.
CREATE FUNCTION log_lead_history_change() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_workspace_id uuid := coalesce(NEW.workspace_id, OLD.workspace_id);
  commit_time timestamptz := advance_sync_clock(changed_workspace_id);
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
      array_remove(stored.former_owner_ids, OLD.owner_id) || excluded.former_owner_ids;

  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER log_lead_history_after_insert AFTER INSERT ON opportunities
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.lead_id IS NOT NULL)
EXECUTE FUNCTION log_lead_history_change();

CREATE CONSTRAINT TRIGGER log_lead_history
AFTER DELETE OR UPDATE OF owner_id, lead_id, other_lead_ids ON opportunities
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_lead_history_change();
