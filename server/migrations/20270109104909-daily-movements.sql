-- The dashboard's trend reads these sums, so that its cost does not grow with the movements.
CREATE TABLE daily_movement_totals (
  workspace_id uuid NOT NULL REFERENCES sync_clocks ON DELETE CASCADE,
  utc_date date NOT NULL,
  owner_id uuid,
  amount numeric NOT NULL,
  UNIQUE NULLS NOT DISTINCT (workspace_id, utc_date, owner_id)
);

CALL enable_counter(
  'daily_movement_totals', 'daily_movement_total_deltas', 'pipeline_movements',
  key_columns => '{utc_date, owner_id}',
  sum_columns => '{amount}',
  source_values => $$(at AT TIME ZONE 'UTC')::date, owner_id, amount$$
);
