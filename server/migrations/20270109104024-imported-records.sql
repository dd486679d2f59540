-- Sets import_id from the stored outcome of each row. The triggers are off, so no other column
-- changes.
ALTER TABLE contacts DISABLE TRIGGER USER;
ALTER TABLE opportunities DISABLE TRIGGER USER;

UPDATE opportunities SET import_id = import_rows.import_id
FROM import_rows
WHERE outcome = 'created' AND opportunities.import_id IS NULL
  AND (opportunities.workspace_id, opportunities.id) = (import_rows.workspace_id, record_id);

UPDATE contacts SET import_id = import_rows.import_id
FROM import_rows
WHERE outcome = 'created' AND contacts.import_id IS NULL
  AND contacts.workspace_id = import_rows.workspace_id
  AND contacts.id = coalesce(created_contact_id, record_id);

-- Phones load their records again, with each import_id.
UPDATE sync_clocks SET epoch = gen_random_uuid()
WHERE workspace_id IN (SELECT workspace_id FROM imports);

ALTER TABLE contacts ENABLE TRIGGER USER;
ALTER TABLE opportunities ENABLE TRIGGER USER;
