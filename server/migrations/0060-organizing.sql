CREATE TABLE custom_fields (
  entity text NOT NULL,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'number', 'date', 'choice', 'boolean')),
  options text[] NOT NULL DEFAULT '{}',
  "order" integer NOT NULL
);
CALL enable_sync('custom_fields', 'custom-fields');
CREATE UNIQUE INDEX custom_fields_unique_name ON custom_fields (workspace_id, entity, lower(name));

-- A deleted field whose values some records still hold. The id is the field's.
CREATE TABLE custom_field_deletions (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  entity text NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

CREATE TABLE saved_views (
  member_id uuid NOT NULL,
  name text NOT NULL,
  filters jsonb NOT NULL
);
CALL enable_sync('saved_views', 'saved-views');
ALTER TABLE saved_views
  ADD FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE;
CREATE INDEX ON saved_views (workspace_id, member_id);
