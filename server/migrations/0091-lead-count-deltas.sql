-- Each statement sums its changes to lead_counts, and the sums are applied at commit. An update
-- for each lead would take quadratic time in a batch, because it must step over every row version
-- that the transaction has already written.
DROP FUNCTION maintain_lead_counts, add_to_lead_counts CASCADE;

-- A row exists only within the transaction that inserts it.
CREATE UNLOGGED TABLE lead_count_deltas (LIKE lead_counts);

CREATE FUNCTION insert_lead_count_deltas() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO lead_count_deltas
    SELECT workspace_id, owner_id, status, source, count(*) FROM new_leads GROUP BY 1, 2, 3, 4;
  ELSIF TG_OP = 'DELETE' THEN
    INSERT INTO lead_count_deltas
    SELECT workspace_id, owner_id, status, source, -count(*) FROM old_leads GROUP BY 1, 2, 3, 4;
  ELSE
    INSERT INTO lead_count_deltas
    SELECT workspace_id, owner_id, status, source, sum(delta)
    FROM (SELECT *, 1 AS delta FROM new_leads UNION ALL SELECT *, -1 FROM old_leads) AS changes
    GROUP BY 1, 2, 3, 4 HAVING sum(delta) <> 0;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserts AFTER INSERT ON leads REFERENCING NEW TABLE AS new_leads
FOR EACH STATEMENT EXECUTE FUNCTION insert_lead_count_deltas();

CREATE TRIGGER count_deletes AFTER DELETE ON leads REFERENCING OLD TABLE AS old_leads
FOR EACH STATEMENT EXECUTE FUNCTION insert_lead_count_deltas();

CREATE TRIGGER count_updates AFTER UPDATE ON leads
REFERENCING OLD TABLE AS old_leads NEW TABLE AS new_leads
FOR EACH STATEMENT EXECUTE FUNCTION insert_lead_count_deltas();

-- Counter rows are locked only after the clock; the reverse order deadlocks.
CREATE FUNCTION apply_lead_count_delta() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF advance_sync_clock(NEW.workspace_id) IS NOT NULL THEN
    INSERT INTO lead_counts AS stored VALUES (NEW.*)
    ON CONFLICT (workspace_id, owner_id, status, source)
    DO UPDATE SET lead_count = stored.lead_count + excluded.lead_count;
  END IF;

  DELETE FROM lead_count_deltas WHERE ctid = NEW.ctid;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER apply_delta AFTER INSERT ON lead_count_deltas
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION apply_lead_count_delta();
