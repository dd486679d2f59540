ALTER TABLE capture_sources
  ADD consent_text text,
  ADD privacy_url text,
  ADD confirms_consent boolean NOT NULL DEFAULT false;

-- is_form_enabled repeats capture_sources.enabled, which marketers cannot read.
ALTER TABLE landing_pages
  ADD consent_text text,
  ADD privacy_url text,
  ADD confirms_consent boolean NOT NULL DEFAULT false,
  ADD is_form_enabled boolean NOT NULL DEFAULT true,
  ADD former_slugs text[] NOT NULL DEFAULT '{}';

ALTER TABLE leads ADD consent jsonb, ADD other_source_refs text[] NOT NULL DEFAULT '{}';
ALTER TABLE contacts ADD consent jsonb;

ALTER TABLE workspaces ADD form_mail_limited_on date;

-- fingerprint, client_key and email_key are hashes. consent awaits its confirmation.
CREATE TABLE form_submissions (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  lead_id uuid NOT NULL,
  fingerprint text NOT NULL,
  client_key text NOT NULL,
  email_key text,
  allows_mail boolean NOT NULL,
  consent jsonb,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, lead_id) REFERENCES leads ON DELETE CASCADE
);
CREATE INDEX ON form_submissions (workspace_id, lead_id);
CREATE INDEX ON form_submissions (workspace_id, fingerprint);
CREATE INDEX ON form_submissions (workspace_id, created_at) WHERE allows_mail;

UPDATE landing_pages SET is_form_enabled = false
FROM capture_sources AS sources
WHERE (sources.workspace_id, sources.id) = (landing_pages.workspace_id, landing_pages.id)
  AND NOT sources.enabled;

-- A stored repeat capture names its source, so it counts where only one source has that name.
WITH named_sources AS (
  SELECT workspace_id, kind, name, min(id::text) AS id FROM capture_sources
  GROUP BY workspace_id, kind, name HAVING count(*) = 1
), repeats AS (
  SELECT leads.workspace_id, leads.id, array_agg(DISTINCT sources.id) AS source_refs
  FROM activities
  JOIN named_sources AS sources ON sources.workspace_id = activities.workspace_id
    AND sources.kind = event ->> 'sourceKind' AND sources.name = event ->> 'sourceName'
  JOIN leads ON (leads.workspace_id, leads.id) = (activities.workspace_id, parent_id)
  WHERE event @> '{"type": "lead_captured", "isRepeat": true}'
    AND leads.source_ref IS DISTINCT FROM sources.id
  GROUP BY leads.workspace_id, leads.id
)
UPDATE leads SET other_source_refs = repeats.source_refs
FROM repeats WHERE (repeats.workspace_id, repeats.id) = (leads.workspace_id, leads.id);
