-- The domain of each address and its parent domains: "eu.acme.com" also gives "acme.com".
CREATE FUNCTION list_email_domains(emails text[]) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  email text;
  domain text;
  domains text[] := '{}';
BEGIN
  FOREACH email IN ARRAY emails LOOP
    domain := public.get_email_domain(email);
    WHILE strpos(domain, '.') > 0 LOOP
      domains := domains || domain;
      domain := substr(domain, strpos(domain, '.') + 1);
    END LOOP;
  END LOOP;
  RETURN domains;
END $$;

-- These find the people who belong to a new company.
CREATE INDEX unlinked_leads_by_domain ON leads
  USING gin (list_email_domains(other_emails || email)) WITH (fastupdate = off)
  WHERE company_id IS NULL;
CREATE INDEX unlinked_contacts_by_domain ON contacts
  USING gin (list_email_domains(other_emails || email)) WITH (fastupdate = off)
  WHERE company_id IS NULL;

ANALYZE leads, contacts;
