-- The highest plan among the workspace's active purchases.
ALTER TABLE workspaces ADD plan_id text NOT NULL DEFAULT 'free';
CREATE INDEX ON workspaces (id) WHERE plan_id <> 'free';

-- The primary key has no workspace_id, so a purchase serves one workspace.
CREATE TABLE store_purchases (
  store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
  purchase_id text NOT NULL,
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  buyer_user_id uuid REFERENCES users ON DELETE SET NULL,
  plan_id text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- expires_at, plus a grace period while the store can still renew the purchase.
  active_until timestamptz(3) NOT NULL,
  purchased_at timestamptz(3) NOT NULL,
  reported_at timestamptz(3) NOT NULL,
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON store_purchases (workspace_id);
CREATE INDEX ON store_purchases (buyer_user_id);

-- month is YYYY-MM in the workspace's time zone. A row outlives the campaigns that it counts.
CREATE TABLE campaign_mail_usage (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  month text NOT NULL,
  recipient_count integer NOT NULL,
  PRIMARY KEY (workspace_id, month)
);

-- Sums a workspace's files without reading the table.
CREATE INDEX ON attachments (workspace_id) INCLUDE (size);

-- A draft holds its file's rows, and counts as storage until it is started or expires.
ALTER TABLE imports ADD file_size integer NOT NULL DEFAULT 0;
