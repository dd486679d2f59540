-- The audit log adds events that change no record, such as an export or a sign-in.
ALTER TABLE history_entries
  DROP CONSTRAINT history_entries_op_check,
  ALTER record_id DROP NOT NULL;
