-- An activity of kind "email" has the same mail columns as a ticket message.
ALTER TABLE activities
  ADD direction text CHECK (direction IN ('in', 'out')),
  ADD attachments jsonb NOT NULL DEFAULT '[]',
  ADD mail jsonb,
  ADD mail_message_id text,
  ADD delivery_status text CHECK (delivery_status IN ('queued', 'sent', 'failed')),
  ADD delivery_error text;
CREATE INDEX ON activities (workspace_id, mail_message_id) WHERE mail_message_id IS NOT NULL;
CREATE INDEX activities_by_mail_recipient ON activities (workspace_id, (mail #>> '{address}'), at)
  WHERE direction = 'out';

ALTER TABLE outgoing_mails
  ADD ticket_message_id uuid,
  ADD activity_id uuid,
  ADD FOREIGN KEY (workspace_id, ticket_message_id) REFERENCES ticket_messages ON DELETE CASCADE,
  ADD FOREIGN KEY (workspace_id, activity_id) REFERENCES activities ON DELETE CASCADE;
CREATE INDEX ON outgoing_mails (workspace_id, ticket_message_id);
CREATE INDEX ON outgoing_mails (workspace_id, activity_id);

-- An upload has neither message id until a message takes it.
CREATE TABLE attachments (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  ticket_message_id uuid,
  activity_id uuid,
  by_member_id uuid,
  file_name text NOT NULL,
  content_type text NOT NULL,
  size integer NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, ticket_message_id) REFERENCES ticket_messages ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, activity_id) REFERENCES activities ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, by_member_id) REFERENCES members
);
CREATE INDEX ON attachments (workspace_id, ticket_message_id);
CREATE INDEX ON attachments (workspace_id, activity_id);

-- content is the raw message. It is cleared once processed, and kept after a failure.
CREATE TABLE inbound_mails (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  mailbox text NOT NULL,
  envelope_sender text NOT NULL,
  content bytea,
  mail_message_id text,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'processed', 'failed')),
  last_error text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, mailbox, mail_message_id)
);
CREATE INDEX ON inbound_mails (created_at) WHERE status = 'queued';
