CREATE TABLE webhook_endpoints (
  url text NOT NULL,
  event_types text[] NOT NULL,
  enabled boolean NOT NULL DEFAULT true,
  encrypted_secret text NOT NULL,
  -- The first failed attempt since the last successful one.
  failing_since timestamptz(3),
  notified_at timestamptz(3)
);
CALL enable_sync('webhook_endpoints', 'webhook-endpoints');

-- The event types of the enabled endpoints. Every context holds its workspace, so a write that no
-- endpoint subscribes to needs no lookup.
ALTER TABLE workspaces ADD webhook_event_types text[] NOT NULL DEFAULT '{}';

-- endpoint_id has no foreign key: deleting an endpoint must neither fail a concurrent write of a
-- record nor delete an unbounded number of rows. The periodic pruning deletes them.
CREATE TABLE webhook_deliveries (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  endpoint_id uuid NOT NULL,
  event_type text NOT NULL,
  record_id uuid,
  body text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz(3) DEFAULT date_trunc('milliseconds', statement_timestamp()),
  last_attempt_at timestamptz(3),
  response_status integer,
  failure_reason text,
  duration_ms integer,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  CHECK ((status = 'pending') = (next_attempt_at IS NOT NULL))
);
CREATE INDEX ON webhook_deliveries (workspace_id, endpoint_id, created_at, id);
CREATE INDEX ON webhook_deliveries (workspace_id, endpoint_id, next_attempt_at, id)
WHERE status = 'pending';
