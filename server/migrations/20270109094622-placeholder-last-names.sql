-- advance_sync_clock advances one workspace's clock in a transaction, and this one changes records
-- of many. It therefore sets the commit time and the clocks itself.
SELECT set_config(
  'tercet.commit_time',
  greatest(clock_timestamp(), max(changed_at) + interval '1 microsecond')::text,
  true
)
FROM sync_clocks;

WITH cleared_leads AS (
  UPDATE leads SET last_name = '' WHERE lower(last_name) = lower(email) OR last_name = phone
  RETURNING workspace_id
)
UPDATE sync_clocks SET changed_at = current_setting('tercet.commit_time')::timestamptz
WHERE workspace_id IN (SELECT workspace_id FROM cleared_leads);
