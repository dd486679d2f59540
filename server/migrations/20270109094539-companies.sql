CREATE TABLE companies (
  name text NOT NULL,
  domain text,
  phone text,
  address text,
  owner_id uuid,
  tags text[] NOT NULL DEFAULT '{}',
  custom_fields jsonb NOT NULL DEFAULT '{}',
  search_text text GENERATED ALWAYS AS (build_search_text(phone, name, domain)) STORED
);
CALL enable_sync('companies', 'companies');
ALTER TABLE companies ADD FOREIGN KEY (workspace_id, owner_id) REFERENCES members;
CREATE UNIQUE INDEX companies_unique_domain ON companies (workspace_id, domain);
CREATE INDEX ON companies (workspace_id, lower(name));
CREATE INDEX ON companies (workspace_id, created_at, id);
CREATE INDEX ON companies (workspace_id, owner_id, updated_at, id);
CREATE INDEX ON companies USING gin (workspace_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 1024);

-- The name and domain of a company that was merged into company_id. People still join by them.
CREATE TABLE company_aliases (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  company_id uuid NOT NULL,
  name text NOT NULL,
  domain text,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, company_id) REFERENCES companies ON DELETE CASCADE
);
CREATE INDEX ON company_aliases (workspace_id, company_id);
CREATE INDEX ON company_aliases (workspace_id, lower(name));
CREATE INDEX ON company_aliases (workspace_id, domain);

ALTER TABLE leads ADD company_id uuid,
  ADD FOREIGN KEY (workspace_id, company_id) REFERENCES companies ON DELETE SET NULL (company_id);
ALTER TABLE contacts ADD company_id uuid,
  ADD FOREIGN KEY (workspace_id, company_id) REFERENCES companies ON DELETE SET NULL (company_id);
ALTER TABLE opportunities ADD company_id uuid,
  ADD FOREIGN KEY (workspace_id, company_id) REFERENCES companies ON DELETE SET NULL (company_id);
ALTER TABLE tickets ADD company_id uuid,
  ADD FOREIGN KEY (workspace_id, company_id) REFERENCES companies ON DELETE SET NULL (company_id);

CREATE INDEX ON leads (workspace_id, company_id) WHERE company_id IS NOT NULL;
CREATE INDEX ON contacts (workspace_id, company_id) WHERE company_id IS NOT NULL;
CREATE INDEX ON opportunities (workspace_id, company_id) WHERE company_id IS NOT NULL;
CREATE INDEX ON tickets (workspace_id, company_id) WHERE company_id IS NOT NULL;

CREATE FUNCTION get_email_domain(email text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(split_part(email, '@', 2));

-- These find the people who belong to a new company.
CREATE INDEX ON leads (workspace_id, lower(company)) WHERE company_id IS NULL;
CREATE INDEX ON contacts (workspace_id, lower(company)) WHERE company_id IS NULL;
