-- failure_count counts consecutive failures. next_attempt_at is null while it is 0.
ALTER TABLE batch_tasks
  ADD failure_count integer NOT NULL DEFAULT 0,
  ADD next_attempt_at timestamptz(3);

ALTER TABLE trash_entries ADD has_failed boolean NOT NULL DEFAULT false;
