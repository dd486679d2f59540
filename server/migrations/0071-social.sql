CREATE TABLE social_connections (
  provider text NOT NULL,
  status text NOT NULL,
  available_pages jsonb NOT NULL DEFAULT '[]',
  page_id text,
  page_name text,
  capture_source_id uuid,
  encrypted_credentials text,
  subscriptions jsonb NOT NULL DEFAULT '[]',
  last_error_code text,
  last_error text
);
CALL enable_sync('social_connections', 'social-connections');
ALTER TABLE social_connections
  ADD UNIQUE NULLS NOT DISTINCT (workspace_id, provider, page_id),
  ADD FOREIGN KEY (workspace_id, capture_source_id) REFERENCES capture_sources;
-- A webhook event names its page or ad account, and no workspace.
CREATE INDEX ON social_connections USING gin (subscriptions jsonb_path_ops);

CREATE TABLE social_lead_events (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  connection_id uuid NOT NULL,
  external_id text NOT NULL,
  event_key text NOT NULL,
  status text NOT NULL DEFAULT 'pending',
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, connection_id, event_key),
  FOREIGN KEY (workspace_id, connection_id) REFERENCES social_connections ON DELETE CASCADE
);
CREATE INDEX ON social_lead_events (next_attempt_at) WHERE status = 'pending';

-- landing_page_id has no foreign key, so that a post whose page was deleted fails instead of being
-- published without its link.
CREATE TABLE social_posts (
  connection_id uuid NOT NULL,
  body text NOT NULL,
  landing_page_id uuid,
  status text NOT NULL DEFAULT 'draft',
  scheduled_at timestamptz(3),
  attempted_at timestamptz(3),
  published_at timestamptz(3),
  external_url text,
  lead_count integer NOT NULL DEFAULT 0,
  last_error_code text,
  last_error text
);
CALL enable_sync('social_posts', 'social-posts');
ALTER TABLE social_posts
  ADD FOREIGN KEY (workspace_id, connection_id) REFERENCES social_connections;
CREATE INDEX ON social_posts (workspace_id, created_at, id);
CREATE INDEX ON social_posts (scheduled_at) WHERE status IN ('scheduled', 'publishing');

CREATE TABLE social_post_leads (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  post_id uuid NOT NULL,
  lead_id uuid NOT NULL,
  PRIMARY KEY (workspace_id, post_id, lead_id),
  FOREIGN KEY (workspace_id, post_id) REFERENCES social_posts ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, lead_id) REFERENCES leads ON DELETE CASCADE
);
CREATE INDEX ON social_post_leads (workspace_id, lead_id);

CREATE FUNCTION maintain_post_lead_count() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE social_posts
  SET lead_count = lead_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE workspace_id = coalesce(NEW.workspace_id, OLD.workspace_id)
    AND id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;

CREATE TRIGGER maintain_lead_count AFTER INSERT OR DELETE ON social_post_leads
FOR EACH ROW EXECUTE FUNCTION maintain_post_lead_count();
