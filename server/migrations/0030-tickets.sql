CREATE TABLE ticket_counters (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
  last_number integer NOT NULL
);

-- opened_at is the time of creation or of the last reopening; due_at counts from it.
CREATE TABLE tickets (
  number integer NOT NULL,
  contact_id uuid NOT NULL,
  subject text NOT NULL,
  type text NOT NULL CHECK (type IN ('inquiry', 'complaint', 'feedback')),
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
  status text NOT NULL CHECK (status IN ('new', 'open', 'pending', 'resolved')),
  source text NOT NULL CHECK (source IN ('manual', 'email')),
  is_automated boolean NOT NULL DEFAULT false,
  assignee_id uuid,
  opened_at timestamptz(3) NOT NULL,
  due_at timestamptz(3) NOT NULL,
  due_soon_notified boolean NOT NULL DEFAULT false,
  first_response_at timestamptz(3),
  resolved_at timestamptz(3),
  tags text[] NOT NULL DEFAULT '{}',
  custom_fields jsonb NOT NULL DEFAULT '{}',
  search_text text GENERATED ALWAYS AS (
    normalize_search_text('#' || number::text || ' ' || subject)
  ) STORED
);
CALL enable_sync('tickets', 'tickets');
ALTER TABLE tickets
  ADD FOREIGN KEY (workspace_id, contact_id) REFERENCES contacts,
  ADD FOREIGN KEY (workspace_id, assignee_id) REFERENCES members;
CREATE UNIQUE INDEX ON tickets (workspace_id, number);
CREATE INDEX ON tickets (workspace_id, created_at, id);
CREATE INDEX ON tickets (workspace_id, status, created_at, id);
CREATE INDEX ON tickets (workspace_id, contact_id, created_at);
CREATE INDEX ON tickets (workspace_id, assignee_id, updated_at, id);
CREATE INDEX ON tickets (workspace_id, due_at, id);
CREATE INDEX ON tickets (workspace_id, resolved_at) WHERE resolved_at IS NOT NULL;
CREATE INDEX tickets_awaiting_due_notification ON tickets (workspace_id, due_at)
  WHERE status <> 'resolved' AND NOT due_soon_notified;
CREATE INDEX ON tickets USING gin (workspace_id, search_text gin_trgm_ops);

-- mail_message_id is the Message-ID header, by which replies and bounces find the row.
CREATE TABLE ticket_messages (
  ticket_id uuid NOT NULL,
  direction text NOT NULL CHECK (direction IN ('in', 'out', 'internal')),
  body text NOT NULL,
  at timestamptz(3) NOT NULL,
  by_member_id uuid,
  attachments jsonb NOT NULL DEFAULT '[]',
  mail jsonb,
  mail_message_id text,
  delivery_status text CHECK (delivery_status IN ('queued', 'sent', 'failed')),
  delivery_error text
);
CALL enable_sync('ticket_messages', 'ticket-messages');
ALTER TABLE ticket_messages
  ADD FOREIGN KEY (workspace_id, ticket_id) REFERENCES tickets ON DELETE CASCADE,
  ADD FOREIGN KEY (workspace_id, by_member_id) REFERENCES members;
CREATE INDEX ON ticket_messages (workspace_id, ticket_id, created_at, id);
CREATE INDEX ON ticket_messages (workspace_id, mail_message_id) WHERE mail_message_id IS NOT NULL;

CREATE TABLE surveys (
  ticket_id uuid NOT NULL,
  token text NOT NULL UNIQUE,
  sent_at timestamptz(3) NOT NULL,
  rating integer CHECK (rating BETWEEN 1 AND 5),
  comment text,
  answered_at timestamptz(3)
);
CALL enable_sync('surveys', 'surveys');
ALTER TABLE surveys ADD FOREIGN KEY (workspace_id, ticket_id) REFERENCES tickets ON DELETE CASCADE;
CREATE UNIQUE INDEX ON surveys (workspace_id, ticket_id);
CREATE INDEX ON surveys (workspace_id, answered_at) WHERE answered_at IS NOT NULL;

CREATE TABLE templates (
  kind text NOT NULL CHECK (kind IN ('auto_response', 'survey', 'workflow', 'saved_reply')),
  name text NOT NULL DEFAULT '',
  subject text NOT NULL DEFAULT '',
  body text NOT NULL,
  enabled boolean NOT NULL DEFAULT true
);
CALL enable_sync('templates', 'templates');
