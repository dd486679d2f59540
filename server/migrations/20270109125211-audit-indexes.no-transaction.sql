-- Both are partial, so that an import writes to neither.
CREATE INDEX CONCURRENTLY IF NOT EXISTS history_entries_by_actor
ON history_entries (workspace_id, actor_id, sequence_number) WHERE actor_type <> 'system';

CREATE INDEX CONCURRENTLY IF NOT EXISTS history_entries_by_op
ON history_entries (workspace_id, op, sequence_number) WHERE op NOT IN ('create', 'update');
