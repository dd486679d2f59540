-- throttled_rate is in messages a second, and null at full speed. deferred_at is the time since
-- which the relay has taken no message.
ALTER TABLE campaigns
  DROP CONSTRAINT campaigns_state_check,
  ADD CHECK (state IN ('draft', 'scheduled', 'sending', 'paused', 'sent', 'failed')),
  ADD sent_by_member_id uuid,
  ADD hard_bounced_count integer NOT NULL DEFAULT 0,
  ADD complained_count integer NOT NULL DEFAULT 0,
  ADD throttled_rate integer,
  ADD deferred_at timestamptz(3),
  ADD next_attempt_at timestamptz(3),
  ADD FOREIGN KEY (workspace_id, sent_by_member_id) REFERENCES members;

ALTER TABLE social_posts
  ADD published_by_member_id uuid,
  ADD FOREIGN KEY (workspace_id, published_by_member_id) REFERENCES members;

ALTER TABLE campaign_recipients
  ADD failure_reason text,
  ADD is_hard_bounce boolean NOT NULL DEFAULT false,
  ADD complained_at timestamptz(3),
  ADD deferred_at timestamptz(3),
  ADD next_attempt_at timestamptz(3);
DROP INDEX campaign_recipients_workspace_id_campaign_id_email_idx;
CREATE INDEX campaign_recipients_queued
  ON campaign_recipients (workspace_id, campaign_id, next_attempt_at NULLS FIRST, email)
  WHERE status = 'queued';
CREATE INDEX campaign_recipients_by_address
  ON campaign_recipients (workspace_id, lower(email), sent_at) WHERE sent_at IS NOT NULL;
CREATE INDEX campaign_recipients_hard_bounced_or_complained
  ON campaign_recipients (workspace_id, sent_at) WHERE is_hard_bounce OR complained_at IS NOT NULL;

CREATE TABLE campaign_pauses (
  reason text NOT NULL CHECK (reason IN ('bounces', 'complaints')),
  sent_count integer NOT NULL,
  affected_count integer NOT NULL,
  max_rate double precision NOT NULL,
  resumed_at timestamptz(3)
);
CALL enable_sync('campaign_pauses', 'campaign-pauses');
CREATE UNIQUE INDEX ON campaign_pauses (workspace_id) WHERE resumed_at IS NULL;

-- A stored bounce was hard if it suppressed its address.
WITH hard_bounces AS (
  UPDATE campaign_recipients AS recipients SET is_hard_bounce = true
  FROM suppressions
  WHERE recipients.bounced_at IS NOT NULL AND suppressions.workspace_id = recipients.workspace_id
    AND lower(suppressions.email) = lower(recipients.email) AND suppressions.reason = 'bounced'
  RETURNING recipients.workspace_id, recipients.campaign_id
)
UPDATE campaigns SET hard_bounced_count = counts.bounce_count
FROM (
  SELECT workspace_id, campaign_id, count(*) AS bounce_count FROM hard_bounces GROUP BY 1, 2
) AS counts
WHERE campaigns.workspace_id = counts.workspace_id AND campaigns.id = counts.campaign_id;
