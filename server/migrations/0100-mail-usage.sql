-- Rows outlive their workspace, so that deleting it does not reset its creator's quota.
-- usage_date is in UTC.
CREATE TABLE mail_usage (
  usage_date date NOT NULL,
  used_by_workspace_id uuid NOT NULL,
  creator_id uuid NOT NULL,
  recipient_count integer NOT NULL,
  PRIMARY KEY (usage_date, used_by_workspace_id)
);
CREATE INDEX ON mail_usage (usage_date, creator_id);
