-- Each foreign key costs a lookup for every inserted row. An import row's workspace is checked
-- through its import. Only log_record_change writes record_changes, after it has locked the
-- workspace's clock. The purge deletes the clock, then the rows of every table with a workspace_id.
ALTER TABLE import_rows DROP CONSTRAINT import_rows_workspace_id_fkey;
ALTER TABLE record_changes DROP CONSTRAINT record_changes_workspace_id_fkey;
