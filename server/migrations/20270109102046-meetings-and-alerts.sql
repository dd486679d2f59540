-- The stored rows satisfy each check, so NOT VALID only spares a scan under the table's lock.
ALTER TABLE activities
  DROP CONSTRAINT activities_kind_check,
  ADD CONSTRAINT activities_kind_check
    CHECK (kind IN ('note', 'call', 'email', 'task', 'meeting', 'text', 'whatsapp')) NOT VALID,
  ADD ends_at timestamptz(3),
  ADD location text,
  ADD reminder_minutes integer,
  ADD guests jsonb NOT NULL DEFAULT '[]',
  ADD invitation jsonb,
  ADD outcome text,
  ADD mentioned_member_ids uuid[] NOT NULL DEFAULT '{}',
  ADD attachment_ids uuid[] NOT NULL DEFAULT '{}',
  ADD CHECK (outcome IN ('connected', 'voicemail', 'no_answer', 'wrong_number')) NOT VALID;

ALTER TABLE members ADD calendar_token_hash text;
CREATE UNIQUE INDEX ON members (calendar_token_hash) WHERE calendar_token_hash IS NOT NULL;

-- `created_at` can be the time of an offline edit. Stored notifications keep a null, so they are
-- never emailed.
ALTER TABLE notifications ADD notified_at timestamptz(3);
ALTER TABLE notifications ALTER notified_at SET DEFAULT clock_timestamp();
CREATE INDEX ON notifications (notified_at) WHERE NOT read AND notified_at IS NOT NULL;

ALTER TABLE users
  ADD muted_email_kinds text[] NOT NULL DEFAULT '{}',
  ADD alerts_mailed_at timestamptz(3);
