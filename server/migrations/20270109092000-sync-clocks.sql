-- Advances the workspace's clock, unless the transaction's previous call was for the same workspace,
-- and returns its value. The row lock lasts until commit, so clock order equals commit order.
CREATE OR REPLACE FUNCTION advance_sync_clock(target_workspace_id uuid) RETURNS timestamptz
LANGUAGE plpgsql AS $$
DECLARE
  commit_time timestamptz := nullif(current_setting('tercet.commit_time', true), '');
BEGIN
  IF commit_time IS NULL
    OR current_setting('tercet.commit_workspace_id', true) IS DISTINCT FROM target_workspace_id::text
  THEN
    UPDATE sync_clocks
    SET changed_at = greatest(clock_timestamp(), changed_at + interval '1 microsecond')
    WHERE workspace_id = target_workspace_id
    RETURNING changed_at INTO commit_time;

    PERFORM set_config('tercet.commit_time', commit_time::text, true);
    PERFORM set_config('tercet.commit_workspace_id', target_workspace_id::text, true);
  END IF;

  RETURN commit_time;
END $$;
