-- client_address and helo_name are those of the SMTP session, which SPF checks. member_id is the
-- owner of the logging address. Held mail keeps its content until it is released or deleted.
ALTER TABLE inbound_mails
  ADD client_address text,
  ADD helo_name text,
  ADD member_id uuid,
  ADD is_released boolean NOT NULL DEFAULT false,
  ADD FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE,
  DROP CONSTRAINT inbound_mails_status_check,
  ADD CHECK (status IN ('queued', 'processed', 'held', 'failed'));

-- A row has the id of its inbound mail.
CREATE TABLE held_mails (
  mailbox text NOT NULL,
  reason text NOT NULL,
  name text NOT NULL,
  address text,
  subject text NOT NULL,
  excerpt text NOT NULL
);
CALL enable_sync('held_mails', 'held-mails');
CREATE INDEX ON held_mails (workspace_id, created_at, id);

CREATE TABLE forwarding_routes (
  address text NOT NULL,
  mailbox text NOT NULL CHECK (mailbox IN ('support', 'leads')),
  status text NOT NULL CHECK (status IN ('requested', 'testing', 'verified')),
  confirmation_code text,
  confirmation_url text,
  test_sent_at timestamptz(3),
  verified_at timestamptz(3)
);
CALL enable_sync('forwarding_routes', 'forwarding-routes');
CREATE UNIQUE INDEX ON forwarding_routes (workspace_id, address);

-- Apart from members, because every member of the workspace reads that table.
CREATE TABLE member_mailboxes (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  logging_token text NOT NULL UNIQUE,
  signature text NOT NULL DEFAULT '',
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, member_id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
