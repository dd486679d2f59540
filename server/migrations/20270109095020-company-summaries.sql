-- A summary has its company's id. Its content is computed for each reader, so the row holds only
-- the version, whose increase puts the summary in the change feed.
CREATE TABLE company_summaries ();
CALL enable_sync('company_summaries', 'company-summaries');
ALTER TABLE company_summaries
  ADD company_id uuid GENERATED ALWAYS AS (id) STORED,
  ADD FOREIGN KEY (workspace_id, company_id) REFERENCES companies ON DELETE CASCADE;

CREATE INDEX ON campaign_recipients (workspace_id, lead_id, clicked_at) WHERE clicked_at IS NOT NULL;
