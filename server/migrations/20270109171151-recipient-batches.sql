-- Set while a batch task fails or requeues the campaign's recipients.
ALTER TABLE campaigns ADD pending_status_change jsonb;

-- A batch task deletes the recipients after their campaign.
ALTER TABLE campaign_recipients DROP CONSTRAINT campaign_recipients_workspace_id_campaign_id_fkey;

CREATE INDEX campaign_recipients_waiting_or_failed
  ON campaign_recipients (workspace_id, campaign_id, status, next_attempt_at NULLS FIRST, email)
  WHERE status IN ('waiting', 'failed');
