-- deferred_recipients lists those who still lack the mail after a temporary failure, the first of
-- which was at deferred_at. relay_message_id is the id that the relay put into the Message-ID.
ALTER TABLE outgoing_mails
  ADD deferred_recipients text[],
  ADD deferred_at timestamptz(3),
  ADD next_attempt_at timestamptz(3),
  ADD relay_message_id text;
CREATE INDEX ON outgoing_mails (workspace_id, relay_message_id) WHERE relay_message_id IS NOT NULL;

ALTER TABLE ticket_messages ADD recipient_deliveries jsonb;
CREATE INDEX ON ticket_messages USING gin (recipient_deliveries jsonb_path_ops)
  WHERE recipient_deliveries IS NOT NULL;
ALTER TABLE activities ADD recipient_deliveries jsonb;
CREATE INDEX ON activities USING gin (recipient_deliveries jsonb_path_ops)
  WHERE recipient_deliveries IS NOT NULL;

ALTER TABLE tickets ADD has_failed_delivery boolean NOT NULL DEFAULT false;

ALTER TABLE mail_usage
  ADD kind text NOT NULL DEFAULT 'message' CHECK (kind IN ('message', 'campaign')),
  DROP CONSTRAINT mail_usage_pkey,
  ADD PRIMARY KEY (usage_date, used_by_workspace_id, kind);

CREATE TABLE sending_domains (
  domain text NOT NULL,
  support_address text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'verified')),
  dns_records jsonb NOT NULL,
  encrypted_private_key text NOT NULL,
  verified_at timestamptz(3),
  checked_at timestamptz(3),
  has_lookup_failed boolean NOT NULL DEFAULT false
);
CALL enable_sync('sending_domains', 'sending-domains');
CREATE UNIQUE INDEX ON sending_domains (workspace_id);
CREATE UNIQUE INDEX ON sending_domains (domain) WHERE status = 'verified';

ALTER TABLE suppressions
  DROP CONSTRAINT suppressions_reason_check,
  ADD CHECK (reason IN ('unsubscribed', 'complained', 'bounced', 'manual'));
