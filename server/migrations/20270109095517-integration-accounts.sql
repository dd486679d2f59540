-- former_accounts holds the settings of each account that was connected before, by account id.
ALTER TABLE integrations
  ADD COLUMN former_accounts jsonb NOT NULL DEFAULT '{}',
  ADD COLUMN last_full_sync_at timestamptz(3);

-- A link belongs to one vendor account, and outlives a switch to another.
ALTER TABLE integration_links
  ADD COLUMN account_id text,
  ADD COLUMN unsent_values jsonb NOT NULL DEFAULT '{}',
  ADD COLUMN external_contact_id text,
  ADD COLUMN external_opportunity_id text,
  ADD COLUMN converted_at timestamptz(3),
  ADD COLUMN is_conversion_pending boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT integration_links_workspace_id_integration_id_record_type_e_key,
  DROP CONSTRAINT integration_links_workspace_id_record_id_integration_id_key;

-- A "company_contact" link names the contact that stands for a company on its deals.
UPDATE integration_links links
SET account_id = coalesce(integrations.account_id, ''),
  record_type = CASE record_type WHEN 'company' THEN 'company_contact' ELSE record_type END
FROM integrations
WHERE (integrations.workspace_id, integrations.id) = (links.workspace_id, links.integration_id);

-- A lead that was linked to a known HubSpot contact is a new enquiry, and must not be converted.
UPDATE integration_links leads SET converted_at = leads.created_at
FROM integration_links contacts
WHERE (contacts.workspace_id, contacts.integration_id, contacts.external_id)
    = (leads.workspace_id, leads.integration_id, leads.external_id)
  AND leads.record_type = 'lead' AND contacts.record_type = 'contact'
  AND contacts.created_at < leads.created_at;

CREATE UNIQUE INDEX ON integration_links
  (workspace_id, external_id, record_type, integration_id, account_id);
CREATE UNIQUE INDEX ON integration_links (workspace_id, record_id, integration_id, account_id);
CREATE INDEX ON integration_links (workspace_id, external_contact_id)
  WHERE external_contact_id IS NOT NULL;
CREATE INDEX ON integration_links (workspace_id, integration_id) WHERE is_conversion_pending;
ALTER TABLE integration_links ALTER COLUMN account_id SET NOT NULL;

-- The next sync reads every record again, for its opt-out, conversion and merges. Clients do not
-- receive `cursors`, so the change feed is left as it is.
ALTER TABLE integrations DISABLE TRIGGER USER;
UPDATE integrations SET cursors = '{}';
ALTER TABLE integrations ENABLE TRIGGER USER;
