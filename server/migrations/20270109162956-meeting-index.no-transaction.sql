-- Serves task lists, calendar feeds and the count of a member's open records. A feed also has the
-- meetings that are done. PostgreSQL can prove the predicate for each of them only in this form.
CREATE INDEX CONCURRENTLY IF NOT EXISTS activities_by_assignee
  ON activities (workspace_id, kind, assignee_id, due_at)
  WHERE kind IN ('task', 'meeting') AND (kind = 'meeting' OR NOT done);

DROP INDEX CONCURRENTLY IF EXISTS activities_workspace_id_assignee_id_due_at_idx;
