-- is_replacement marks a deleted record whose references moved to another record.
ALTER TABLE record_aliases
  ADD is_replacement boolean NOT NULL DEFAULT false,
  ADD aliased_at timestamptz(3) NOT NULL DEFAULT now();

-- The close date that winning or losing replaced.
ALTER TABLE opportunities ADD planned_close_date date;

-- The history entry of the undoable edit that started the run, and the end of its Undo period.
ALTER TABLE workflow_runs
  ADD history_sequence_number bigint,
  ADD mail_due_at timestamptz(3);

-- caller_id is a user or a member. response_status is null while the request is being handled.
CREATE TABLE idempotency_keys (
  caller_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  response_status integer,
  encrypted_response text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (caller_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);
