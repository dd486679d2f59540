-- The sweep and the trash schedule search all workspaces at once.
CREATE INDEX CONCURRENTLY IF NOT EXISTS sequence_enrollments_by_step_time
  ON sequence_enrollments (next_step_at) WHERE status = 'active';

CREATE INDEX CONCURRENTLY IF NOT EXISTS trash_entries_by_age
  ON trash_entries (deleted_at) WHERE state = 'trashed';
