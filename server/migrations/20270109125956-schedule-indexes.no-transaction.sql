-- The sweep and the schedules search all workspaces at once, so these indexes lead with a time.
CREATE INDEX CONCURRENTLY IF NOT EXISTS deleted_workspaces
  ON workspaces (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE INDEX CONCURRENTLY IF NOT EXISTS tickets_by_reminder_time
  ON tickets (remind_at, due_at)
  WHERE status <> 'resolved' AND NOT due_soon_notified AND paused_at IS NULL;
DROP INDEX CONCURRENTLY IF EXISTS tickets_awaiting_due_notification;

CREATE INDEX CONCURRENTLY IF NOT EXISTS held_mails_by_age ON held_mails (created_at);

CREATE INDEX CONCURRENTLY IF NOT EXISTS outbox_receipts_by_age
  ON outbox_receipts USING brin (created_at);
