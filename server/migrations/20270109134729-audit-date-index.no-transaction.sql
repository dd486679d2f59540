-- The entries of one statement have the same time, so the index stores them as one key.
CREATE INDEX CONCURRENTLY IF NOT EXISTS history_entries_by_time
ON history_entries (workspace_id, at);
