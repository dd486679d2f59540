ALTER TABLE tickets
  ADD IF NOT EXISTS first_reply_remind_at timestamptz(3),
  ADD IF NOT EXISTS first_reply_notified boolean NOT NULL DEFAULT false;

CREATE INDEX CONCURRENTLY IF NOT EXISTS tickets_by_first_reply_reminder_time
  ON tickets (first_reply_remind_at)
  WHERE status <> 'resolved' AND NOT first_reply_notified AND first_response_at IS NULL
    AND first_reply_remind_at IS NOT NULL;
