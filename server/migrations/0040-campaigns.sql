CREATE TABLE campaigns (
  name text NOT NULL,
  subject text NOT NULL DEFAULT '',
  body text NOT NULL DEFAULT '',
  segment jsonb NOT NULL DEFAULT '{"statuses": [], "tags": []}',
  state text NOT NULL DEFAULT 'draft'
    CHECK (state IN ('draft', 'scheduled', 'sending', 'sent', 'failed')),
  scheduled_at timestamptz(3),
  started_at timestamptz(3),
  finished_at timestamptz(3),
  error_code text,
  recipient_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  sent_count integer NOT NULL DEFAULT 0,
  opened_count integer NOT NULL DEFAULT 0,
  clicked_count integer NOT NULL DEFAULT 0,
  bounced_count integer NOT NULL DEFAULT 0,
  unsubscribed_count integer NOT NULL DEFAULT 0,
  converted_count integer NOT NULL DEFAULT 0
);
CALL enable_sync('campaigns', 'campaigns');
CREATE INDEX ON campaigns (workspace_id, created_at, id);
CREATE INDEX ON campaigns (scheduled_at) WHERE state IN ('scheduled', 'sending');

-- The lead's values are copied, because the audience is fixed when sending starts.
CREATE TABLE campaign_recipients (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  campaign_id uuid NOT NULL,
  lead_id uuid,
  email text NOT NULL,
  first_name text NOT NULL,
  last_name text NOT NULL,
  company text,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'skipped', 'failed')),
  last_error text,
  sent_at timestamptz(3),
  opened_at timestamptz(3),
  clicked_at timestamptz(3),
  bounced_at timestamptz(3),
  unsubscribed_at timestamptz(3),
  converted_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, campaign_id, email),
  FOREIGN KEY (workspace_id, campaign_id) REFERENCES campaigns ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, lead_id) REFERENCES leads ON DELETE SET NULL (lead_id)
);
CREATE INDEX ON campaign_recipients (workspace_id, lead_id);
CREATE INDEX ON campaign_recipients (workspace_id, campaign_id, email) WHERE status = 'queued';

CREATE TABLE suppressions (
  email text NOT NULL,
  reason text NOT NULL CHECK (reason IN ('unsubscribed', 'bounced', 'manual')),
  search_text text GENERATED ALWAYS AS (normalize_search_text(email)) STORED
);
CALL enable_sync('suppressions', 'suppressions');
CREATE UNIQUE INDEX ON suppressions (workspace_id, lower(email));
CREATE INDEX ON suppressions (workspace_id, created_at, id);
