DROP FUNCTION insert_lead_count_deltas, apply_lead_count_delta CASCADE;
DROP TABLE lead_count_deltas;
DROP FUNCTION maintain_opportunity_totals, add_to_opportunity_totals CASCADE;
DROP FUNCTION maintain_ticket_counts, add_to_ticket_counts CASCADE;

-- Formats `template` with each of `column_names`, and joins the results with `separator`.
CREATE FUNCTION format_columns(template text, column_names text[], separator text DEFAULT ', ')
RETURNS text LANGUAGE sql
RETURN (SELECT string_agg(format(template, name), separator) FROM unnest(column_names) AS name);

-- Returns a statement that sums `rows_sql` for each key, and inserts the sums that are not zero.
-- `rows_sql` selects a sign (1 or -1), workspace_id, the key values and the values to sum.
CREATE FUNCTION build_counter_insert_sql(
  target_table text, key_columns text[], sum_columns text[], rows_sql text
) RETURNS text LANGUAGE sql
RETURN format(
  'INSERT INTO %1$I (workspace_id, %2$s, %3$s)
   SELECT workspace_id, %2$s, %4$s
   FROM (%5$s) AS source_rows (sign, workspace_id, %2$s, %3$s)
   GROUP BY workspace_id, %2$s HAVING %6$s',
  target_table,
  format_columns('%I', key_columns),
  format_columns('%I', sum_columns),
  format_columns('sum(sign * %I)', sum_columns),
  rows_sql,
  format_columns('sum(sign * %I) <> 0', sum_columns, ' OR ')
);

-- Keeps `counter_table` equal to `source_table`, grouped by workspace_id and `key_columns`, on which
-- it needs a UNIQUE NULLS NOT DISTINCT constraint. `source_values` has one expression over a source
-- row for each of `key_columns`, then of `sum_columns`.
--
-- Each statement sums its changes into `delta_table`, and the sums are applied at commit. An update
-- for each source row would take quadratic time in a batch, because it must step over every row
-- version that the transaction has already written.
CREATE PROCEDURE enable_counter(
  counter_table text, delta_table text, source_table text,
  key_columns text[], sum_columns text[], source_values text
)
LANGUAGE plpgsql AS $procedure$
DECLARE
  insert_function text := 'insert_' || delta_table;
  apply_function text := 'apply_' || delta_table;
  new_rows_sql text := format('SELECT 1, workspace_id, %s FROM new_rows', source_values);
  old_rows_sql text := format('SELECT -1, workspace_id, %s FROM old_rows', source_values);
  updated_rows_sql text := new_rows_sql || ' UNION ALL ' || old_rows_sql;
  -- Only an empty counter is filled. A workspace without a clock is being purged.
  initial_rows_sql text := format(
    'SELECT 1, workspace_id, %s FROM %I
     WHERE NOT EXISTS (SELECT FROM %I) AND workspace_id IN (SELECT workspace_id FROM sync_clocks)',
    source_values, source_table, counter_table
  );
BEGIN
  -- A row exists only within the transaction that inserts it.
  EXECUTE format('CREATE UNLOGGED TABLE %I (LIKE %I)', delta_table, counter_table);

  EXECUTE format(
    $sql$
      CREATE FUNCTION %1$I() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        CASE TG_OP
          WHEN 'INSERT' THEN %3$s;
          WHEN 'DELETE' THEN %4$s;
          WHEN 'UPDATE' THEN %5$s;
        END CASE;
        RETURN NULL;
      END $$;

      CREATE TRIGGER %1$s_on_insert AFTER INSERT ON %2$I REFERENCING NEW TABLE AS new_rows
      FOR EACH STATEMENT EXECUTE FUNCTION %1$I();

      CREATE TRIGGER %1$s_on_delete AFTER DELETE ON %2$I REFERENCING OLD TABLE AS old_rows
      FOR EACH STATEMENT EXECUTE FUNCTION %1$I();

      CREATE TRIGGER %1$s_on_update AFTER UPDATE ON %2$I
      REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
      FOR EACH STATEMENT EXECUTE FUNCTION %1$I();
    $sql$,
    insert_function,
    source_table,
    build_counter_insert_sql(delta_table, key_columns, sum_columns, new_rows_sql),
    build_counter_insert_sql(delta_table, key_columns, sum_columns, old_rows_sql),
    build_counter_insert_sql(delta_table, key_columns, sum_columns, updated_rows_sql)
  );

  -- Counter rows are locked only after the clock; the reverse order deadlocks.
  EXECUTE format(
    $sql$
      CREATE FUNCTION %1$I() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF advance_sync_clock(NEW.workspace_id) IS NOT NULL THEN
          INSERT INTO %3$I AS stored VALUES (NEW.*)
          ON CONFLICT (workspace_id, %4$s) DO UPDATE SET %5$s;
        END IF;

        DELETE FROM %2$I WHERE ctid = NEW.ctid;
        RETURN NULL;
      END $$;

      CREATE CONSTRAINT TRIGGER apply_delta AFTER INSERT ON %2$I
      DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION %1$I();
    $sql$,
    apply_function,
    delta_table,
    counter_table,
    format_columns('%I', key_columns),
    format_columns('%1$I = stored.%1$I + excluded.%1$I', sum_columns)
  );

  -- Creating the triggers blocks writers until commit, so the initial sums miss no row.
  EXECUTE build_counter_insert_sql(counter_table, key_columns, sum_columns, initial_rows_sql);
END $procedure$;

CALL enable_counter(
  'lead_counts', 'lead_count_deltas', 'leads',
  key_columns => '{owner_id, status, source}',
  sum_columns => '{lead_count}',
  source_values => 'owner_id, status, source, 1'
);

CALL enable_counter(
  'opportunity_totals', 'opportunity_total_deltas', 'opportunities',
  key_columns => '{status, close_month, owner_id, stage_id}',
  sum_columns => '{opportunity_count, amount}',
  source_values => $$status, to_char(close_date, 'YYYY-MM'), owner_id, stage_id, 1, amount$$
);

CALL enable_counter(
  'ticket_counts', 'ticket_count_deltas', 'tickets',
  key_columns => '{assignee_id, status, priority, type}',
  sum_columns => '{ticket_count}',
  source_values => 'assignee_id, status, priority, type, 1'
);
