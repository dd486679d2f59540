-- The last round-robin round that each workspace has reserved in a job queue. Losing the rows
-- changes only the order of jobs, so the table is unlogged.
CREATE UNLOGGED TABLE queue_rounds (
  queue_name text NOT NULL,
  tenant_key text NOT NULL,
  last_round integer NOT NULL,
  PRIMARY KEY (queue_name, tenant_key)
);

ALTER TABLE outgoing_mails ADD is_urgent boolean NOT NULL DEFAULT false;
