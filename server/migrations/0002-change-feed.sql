-- The clock has its own table because foreign keys take share locks on workspaces rows,
-- and locking such a row for update at commit deadlocks.
CREATE TABLE sync_clocks (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  changed_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE record_changes (
  workspace_id uuid NOT NULL REFERENCES sync_clocks ON DELETE CASCADE,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  former_owner_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (workspace_id, entity, record_id)
);
CREATE INDEX ON record_changes (workspace_id, entity, changed_at, record_id);

CREATE TABLE outbox_receipts (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  status text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON outbox_receipts USING brin (created_at);

CREATE TABLE record_aliases (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON record_aliases (workspace_id, record_id);

-- Advances the workspace's clock on a transaction's first call and returns the same value on
-- later calls. The row lock lasts until commit, so clock order equals commit order.
CREATE FUNCTION advance_sync_clock(target_workspace_id uuid) RETURNS timestamptz
LANGUAGE plpgsql AS $$
DECLARE
  commit_time timestamptz := nullif(current_setting('tercet.commit_time', true), '');
BEGIN
  IF commit_time IS NULL THEN
    UPDATE sync_clocks
    SET changed_at = greatest(clock_timestamp(), changed_at + interval '1 microsecond')
    WHERE workspace_id = target_workspace_id
    RETURNING changed_at INTO commit_time;

    PERFORM set_config('tercet.commit_time', commit_time::text, true);
  END IF;

  RETURN commit_time;
END $$;

-- Arguments: the entity name, and the owner column or ''.
CREATE FUNCTION log_record_change() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  changed_workspace_id uuid := coalesce(NEW.workspace_id, OLD.workspace_id);
  commit_time timestamptz := advance_sync_clock(changed_workspace_id);
  owner_column text := TG_ARGV[1];
  former_owner_id uuid;
BEGIN
  -- A workspace without a clock is being purged.
  IF commit_time IS NULL THEN
    RETURN NULL;
  END IF;

  IF TG_OP = 'UPDATE' AND owner_column <> '' THEN
    former_owner_id := nullif(to_jsonb(OLD) ->> owner_column, to_jsonb(NEW) ->> owner_column);
  END IF;

  INSERT INTO record_changes AS stored
  VALUES (
    changed_workspace_id, TG_ARGV[0], coalesce(NEW.id, OLD.id), commit_time, TG_OP = 'DELETE',
    array_remove(ARRAY[former_owner_id], NULL)
  )
  ON CONFLICT (workspace_id, entity, record_id) DO UPDATE SET
    changed_at = excluded.changed_at,
    deleted = excluded.deleted,
    former_owner_ids =
      array_remove(stored.former_owner_ids, former_owner_id) || excluded.former_owner_ids;

  RETURN NULL;
END $$;

CREATE FUNCTION increment_record_version() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  RETURN NEW;
END $$;

-- Adds the keys, bookkeeping columns and change feed triggers that every synced table has.
CREATE PROCEDURE enable_sync(table_name regclass, entity text, owner_column text DEFAULT '')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'ALTER TABLE %s
       ADD workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
       ADD id uuid NOT NULL,
       ADD version integer NOT NULL DEFAULT 1,
       ADD field_edits jsonb NOT NULL DEFAULT ''{}'',
       ADD created_at timestamptz(3) NOT NULL DEFAULT now(),
       ADD updated_at timestamptz(3) NOT NULL DEFAULT now(),
       ADD PRIMARY KEY (workspace_id, id)',
    table_name
  );
  EXECUTE format('CREATE INDEX ON %s (workspace_id, updated_at, id)', table_name);
  EXECUTE format(
    'CREATE TRIGGER increment_version BEFORE UPDATE ON %s
     FOR EACH ROW EXECUTE FUNCTION increment_record_version()',
    table_name
  );
  EXECUTE format(
    'CREATE CONSTRAINT TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON %s
     DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_record_change(%L, %L)',
    table_name, entity, owner_column
  );
END $$;
