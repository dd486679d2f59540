-- A trashed record's rows leave their tables, so no list, figure or duplicate check excludes them.
-- An entry has its record's id.
CREATE TABLE trash_entries (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  entity text NOT NULL,
  state text NOT NULL CHECK (state IN ('trashing', 'trashed', 'restoring')),
  -- The record, by model attribute. Null while the record is in its own table.
  fields jsonb,
  title text NOT NULL,
  contact_name text,
  owner_id uuid,
  deleted_at timestamptz(3) NOT NULL,
  -- Each is { type, id } of an actor.
  deleted_by jsonb NOT NULL,
  restored_by jsonb,
  search_text text GENERATED ALWAYS AS (
    normalize_search_text(
      title || ' ' || coalesce(contact_name, '') || ' ' || coalesce(fields ->> 'email', '')
    )
  ) STORED,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON trash_entries (workspace_id, deleted_at, id);
CREATE INDEX ON trash_entries (workspace_id, deleted_at) WHERE state <> 'trashed';

-- What a deletion did to other rows. A restore reverts the batches, last first.
CREATE TABLE trash_batches (
  workspace_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  table_name text NOT NULL,
  op text NOT NULL CHECK (op IN ('delete', 'update', 'remove_element')),
  -- Whole rows for "delete", and otherwise only their ids.
  rows jsonb NOT NULL,
  old_values jsonb,
  new_values jsonb,
  PRIMARY KEY (workspace_id, entry_id, sequence_number),
  FOREIGN KEY (workspace_id, entry_id) REFERENCES trash_entries ON DELETE CASCADE
);
