-- Builds companies from the contacts' company text, and links leads, contacts, opportunities and
-- tickets to them. The triggers are off, so no other column of those records changes.
ALTER TABLE companies DISABLE TRIGGER USER;
ALTER TABLE company_summaries DISABLE TRIGGER USER;
ALTER TABLE leads DISABLE TRIGGER USER;
ALTER TABLE contacts DISABLE TRIGGER USER;
ALTER TABLE opportunities DISABLE TRIGGER USER;
ALTER TABLE tickets DISABLE TRIGGER USER;

CREATE FUNCTION pg_temp.to_letters(input_text text) RETURNS text LANGUAGE sql
RETURN regexp_replace(normalize_search_text(input_text), '[^[:alnum:]]', '', 'g');

-- A company gets only a domain that resembles its name, so that an agency's or an unlisted mail
-- provider's domain does not join unrelated customers.
CREATE TEMPORARY TABLE named_domains ON COMMIT DROP AS
SELECT DISTINCT ON (workspace_id, domain) workspace_id, domain,
  mode() WITHIN GROUP (ORDER BY company) AS name, count(*) AS contact_count
FROM contacts, get_email_domain(email) AS domain,
  pg_temp.to_letters(split_part(domain, '.', 1)) AS domain_key,
  pg_temp.to_letters(company) AS name_key
WHERE domain_key <> '' AND name_key <> ''
  AND (strpos(name_key, domain_key) > 0 OR starts_with(domain_key, name_key))
GROUP BY workspace_id, domain, lower(company)
ORDER BY workspace_id, domain, count(*) DESC, min(created_at);

-- migrateDatabase provides this setting.
DELETE FROM named_domains
WHERE domain IN (SELECT string_to_table(current_setting('tercet.free_email_domains'), ','));

INSERT INTO companies (workspace_id, id, name, domain)
SELECT DISTINCT ON (workspace_id, lower(name)) workspace_id, gen_random_uuid(), name, domain
FROM named_domains
ORDER BY workspace_id, lower(name), contact_count DESC, domain
ON CONFLICT DO NOTHING;
ANALYZE companies;

INSERT INTO companies (workspace_id, id, name)
SELECT workspace_id, gen_random_uuid(), mode() WITHIN GROUP (ORDER BY company)
FROM contacts
WHERE company <> ''
  AND NOT EXISTS (
    SELECT FROM companies
    WHERE workspace_id = contacts.workspace_id AND domain = get_email_domain(contacts.email)
  )
  AND NOT EXISTS (
    SELECT FROM companies
    WHERE workspace_id = contacts.workspace_id AND lower(name) = lower(contacts.company)
  )
GROUP BY workspace_id, lower(company);
ANALYZE companies, leads (company_id), contacts (company_id);

CREATE PROCEDURE pg_temp.link_people(table_name regclass, join_condition text)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'UPDATE %s AS people SET company_id = companies.id FROM companies
     WHERE people.company_id IS NULL AND companies.workspace_id = people.workspace_id AND %s',
    table_name, join_condition
  );
END $$;

CALL pg_temp.link_people('contacts', 'companies.domain = get_email_domain(people.email)');
CALL pg_temp.link_people('contacts', 'lower(companies.name) = lower(people.company)');
CALL pg_temp.link_people('leads', 'companies.domain = get_email_domain(people.email)');
CALL pg_temp.link_people('leads', 'lower(companies.name) = lower(people.company)');

UPDATE opportunities SET company_id = contacts.company_id FROM contacts
WHERE (contacts.workspace_id, contacts.id) = (opportunities.workspace_id, opportunities.contact_id)
  AND contacts.company_id IS NOT NULL;

UPDATE tickets SET company_id = contacts.company_id FROM contacts
WHERE (contacts.workspace_id, contacts.id) = (tickets.workspace_id, tickets.contact_id)
  AND contacts.company_id IS NOT NULL;

-- A phone loads the most recently changed companies first.
UPDATE companies SET created_at = times.created_at, updated_at = times.updated_at
FROM (
  SELECT workspace_id, company_id, min(created_at) AS created_at, max(updated_at) AS updated_at
  FROM contacts GROUP BY workspace_id, company_id
) AS times
WHERE (times.workspace_id, times.company_id) = (companies.workspace_id, companies.id);

INSERT INTO company_summaries (workspace_id, id, updated_at)
SELECT workspace_id, id, updated_at FROM companies;

INSERT INTO record_changes
SELECT workspace_id, entity, id, changed_at, false
FROM companies JOIN sync_clocks USING (workspace_id),
  unnest('{companies,company-summaries}'::text[]) AS entity
ON CONFLICT DO NOTHING;

-- Phones load their records again, with each company_id and the history of converted leads.
UPDATE sync_clocks SET epoch = gen_random_uuid();

ALTER TABLE companies ENABLE TRIGGER USER;
ALTER TABLE company_summaries ENABLE TRIGGER USER;
ALTER TABLE leads ENABLE TRIGGER USER;
ALTER TABLE contacts ENABLE TRIGGER USER;
ALTER TABLE opportunities ENABLE TRIGGER USER;
ALTER TABLE tickets ENABLE TRIGGER USER;
