-- The included columns let a company's timeline filter and sort from the index alone.
CREATE INDEX CONCURRENTLY IF NOT EXISTS activities_by_parent ON activities (workspace_id, parent_id)
  INCLUDE (at, id, kind, done, parent_type, parent_owner_id);

DROP INDEX CONCURRENTLY IF EXISTS activities_workspace_id_parent_id_idx;
