-- A statement takes its snapshot before it waits for a lock, so it cannot both lock and read.
-- Each statement of a function takes a new snapshot, which saves the caller a round trip.

CREATE FUNCTION lock_and_read_scoring_rules(target_workspace_id uuid, lock_name text)
RETURNS SETOF scoring_rules LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(hashtext(target_workspace_id::text), hashtext(lock_name));
  RETURN QUERY SELECT * FROM scoring_rules WHERE workspace_id = target_workspace_id;
END $$;

CREATE FUNCTION lock_and_read_active_members(target_workspace_id uuid, lock_name text)
RETURNS SETOF members LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext(target_workspace_id::text), hashtext(lock_name));
  RETURN QUERY SELECT * FROM members WHERE workspace_id = target_workspace_id AND active;
END $$;
