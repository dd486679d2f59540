ALTER TABLE workspaces
  ADD business_hours jsonb,
  ADD ticket_assignment text NOT NULL DEFAULT 'manual'
    CHECK (ticket_assignment IN ('manual', 'round_robin', 'fewest_open')),
  ADD ticket_due_hours jsonb NOT NULL DEFAULT '{"urgent": 4, "high": 8, "normal": 24, "low": 72}',
  ADD first_reply_hours integer,
  ADD pauses_pending_tickets boolean NOT NULL DEFAULT false,
  ADD sends_surveys boolean NOT NULL DEFAULT false;

ALTER TABLE members ADD is_away boolean NOT NULL DEFAULT false;

ALTER TABLE templates
  ADD author_id uuid,
  ADD FOREIGN KEY (workspace_id, author_id) REFERENCES members;

-- The position of the round robin, which takes members in id order.
ALTER TABLE ticket_counters ADD last_assignee_id uuid;

-- paused_seconds is business time since opened_at. remind_at is null under calendar hours.
ALTER TABLE tickets
  ADD is_unread boolean NOT NULL DEFAULT false,
  ADD first_reply_due_at timestamptz(3),
  ADD remind_at timestamptz(3),
  ADD paused_at timestamptz(3),
  ADD paused_seconds integer NOT NULL DEFAULT 0;

DROP INDEX unresolved_tickets_by_due_time;
CREATE INDEX unresolved_tickets_by_due_time ON tickets (workspace_id, due_at, id)
  INCLUDE (status, priority, type, assignee_id, paused_at) WHERE status <> 'resolved';

-- A search reads a common term's matches newest first, and a rare term's from the trigram index.
ALTER TABLE ticket_messages
  ADD search_text text GENERATED ALWAYS AS (normalize_search_text(body)) STORED;
ALTER TABLE ticket_messages ALTER search_text SET STATISTICS 1000;
CREATE INDEX ON ticket_messages USING gin (workspace_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);
CREATE INDEX ON ticket_messages (workspace_id, created_at, id);
ANALYZE ticket_messages;

-- The rows that were removed with a spam ticket. content holds the bytes of an attachment.
CREATE TABLE spam_records (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  held_mail_id uuid NOT NULL,
  table_name text NOT NULL,
  fields jsonb NOT NULL,
  content bytea,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, held_mail_id) REFERENCES held_mails ON DELETE CASCADE
);
CREATE INDEX ON spam_records (workspace_id, held_mail_id);

CREATE TABLE blocked_senders (address text NOT NULL);
CALL enable_sync('blocked_senders', 'blocked-senders');
CREATE UNIQUE INDEX ON blocked_senders (workspace_id, address);
CREATE INDEX ON blocked_senders (workspace_id, created_at, id);
