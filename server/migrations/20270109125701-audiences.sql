-- A recipient can stand for a lead, a contact, or both when they share its address. contact_name
-- replaces first_name and last_name. A waiting recipient is not yet counted against a daily quota.
ALTER TABLE campaign_recipients
  ADD contact_id uuid,
  ADD contact_name text,
  ADD FOREIGN KEY (workspace_id, contact_id) REFERENCES contacts ON DELETE SET NULL (contact_id),
  DROP CONSTRAINT campaign_recipients_status_check,
  ADD CHECK (status IN ('waiting', 'queued', 'sent', 'skipped', 'failed'));
CREATE INDEX ON campaign_recipients (workspace_id, contact_id) WHERE contact_id IS NOT NULL;

ALTER TABLE campaigns
  ADD spreads_over_days boolean NOT NULL DEFAULT false,
  ADD waiting_count integer NOT NULL DEFAULT 0,
  ADD resumes_at timestamptz(3);

-- Without daily_mail_limit, MAIL_DAILY_LIMIT applies. The limit rises by itself only while
-- mail_limit_raised_at is set.
ALTER TABLE workspaces
  ADD daily_mail_limit integer CHECK (daily_mail_limit >= 0),
  ADD mail_limit_raised_at timestamptz(3);
