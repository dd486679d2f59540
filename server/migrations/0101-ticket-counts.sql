CREATE TABLE ticket_counts (
  workspace_id uuid NOT NULL REFERENCES sync_clocks ON DELETE CASCADE,
  assignee_id uuid,
  status text NOT NULL,
  priority text NOT NULL,
  type text NOT NULL,
  ticket_count integer NOT NULL,
  UNIQUE NULLS NOT DISTINCT (workspace_id, assignee_id, status, priority, type)
);

CREATE FUNCTION add_to_ticket_counts(ticket tickets, delta integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ticket_counts AS stored
  VALUES (ticket.workspace_id, ticket.assignee_id, ticket.status, ticket.priority, ticket.type, delta)
  ON CONFLICT (workspace_id, assignee_id, status, priority, type)
  DO UPDATE SET ticket_count = stored.ticket_count + delta;
END $$;

-- Counter rows are locked only after the clock; the reverse order deadlocks.
CREATE FUNCTION maintain_ticket_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF advance_sync_clock(coalesce(NEW.workspace_id, OLD.workspace_id)) IS NULL THEN
    RETURN NULL;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    PERFORM add_to_ticket_counts(OLD, -1);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM add_to_ticket_counts(NEW, 1);
  END IF;
  RETURN NULL;
END $$;

-- Creating the trigger blocks writers until commit, so the initial counts below miss no row.
CREATE CONSTRAINT TRIGGER maintain_counts
AFTER INSERT OR DELETE OR UPDATE OF assignee_id, status, priority, type ON tickets
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION maintain_ticket_counts();

-- A workspace without a clock is being purged.
INSERT INTO ticket_counts
SELECT workspace_id, assignee_id, status, priority, type, count(*)
FROM tickets JOIN sync_clocks USING (workspace_id)
GROUP BY 1, 2, 3, 4, 5;

-- The included columns let overdue counts and the support dashboard read the index alone.
CREATE INDEX unresolved_tickets_by_due_time ON tickets (workspace_id, due_at, id)
  INCLUDE (status, priority, type, assignee_id) WHERE status <> 'resolved';
