CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Generated columns need an immutable function. Naming the dictionary makes unaccent one.
CREATE FUNCTION normalize_search_text(input_text text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(public.unaccent('public.unaccent'::regdictionary, input_text));

CREATE FUNCTION build_search_text(phone text, VARIADIC texts text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN normalize_search_text(array_to_string(texts || regexp_replace(phone, '\D', '', 'g'), ' '));

CREATE TABLE leads (
  first_name text NOT NULL DEFAULT '',
  last_name text NOT NULL DEFAULT '',
  email text,
  phone text,
  company text,
  source text NOT NULL,
  source_ref text,
  status text NOT NULL DEFAULT 'new',
  score integer NOT NULL DEFAULT 0 CHECK (score BETWEEN 0 AND 100),
  score_breakdown jsonb NOT NULL DEFAULT '[]',
  owner_id uuid,
  tags text[] NOT NULL DEFAULT '{}',
  disqualify_reason text,
  converted_at timestamptz(3),
  custom_fields jsonb NOT NULL DEFAULT '{}',
  search_text text GENERATED ALWAYS AS (
    build_search_text(phone, first_name, last_name, company, email)
  ) STORED
);
CALL enable_sync('leads', 'leads', 'owner_id');
ALTER TABLE leads ADD FOREIGN KEY (workspace_id, owner_id) REFERENCES members;
CREATE UNIQUE INDEX leads_unique_email ON leads (workspace_id, lower(email));
CREATE INDEX ON leads (workspace_id, created_at, id) INCLUDE (owner_id, status, source);
CREATE INDEX ON leads (workspace_id, score, id);
CREATE INDEX ON leads (workspace_id, status, score, id);
CREATE INDEX ON leads (workspace_id, owner_id, updated_at, id);
CREATE INDEX leads_unassigned_queue ON leads (workspace_id, created_at, id)
  WHERE owner_id IS NULL AND status IN ('new', 'contacted', 'qualified');
CREATE INDEX ON leads USING gin (workspace_id, search_text gin_trgm_ops);

CREATE TABLE lead_counts (
  workspace_id uuid NOT NULL REFERENCES sync_clocks ON DELETE CASCADE,
  owner_id uuid,
  status text NOT NULL,
  source text NOT NULL,
  lead_count integer NOT NULL,
  UNIQUE NULLS NOT DISTINCT (workspace_id, owner_id, status, source)
);

CREATE FUNCTION add_to_lead_counts(lead leads, delta integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO lead_counts AS stored
  VALUES (lead.workspace_id, lead.owner_id, lead.status, lead.source, delta)
  ON CONFLICT (workspace_id, owner_id, status, source)
  DO UPDATE SET lead_count = stored.lead_count + delta;
END $$;

-- Counter rows are locked only after the clock; the reverse order deadlocks.
CREATE FUNCTION maintain_lead_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF advance_sync_clock(coalesce(NEW.workspace_id, OLD.workspace_id)) IS NULL THEN
    RETURN NULL;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    PERFORM add_to_lead_counts(OLD, -1);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM add_to_lead_counts(NEW, 1);
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER maintain_counts
AFTER INSERT OR DELETE OR UPDATE OF owner_id, status, source ON leads
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION maintain_lead_counts();

CREATE TABLE scoring_rules (
  field text NOT NULL,
  operator text NOT NULL,
  value text,
  points integer NOT NULL CHECK (points BETWEEN -50 AND 50)
);
CALL enable_sync('scoring_rules', 'scoring-rules');

CREATE TABLE rescore_requests (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

CREATE TABLE routing_rules (
  "order" integer NOT NULL,
  condition_field text NOT NULL,
  condition_value text NOT NULL,
  target_member_ids uuid[] NOT NULL,
  mode text NOT NULL
);
CALL enable_sync('routing_rules', 'routing-rules');

CREATE TABLE capture_sources (
  kind text NOT NULL,
  name text NOT NULL,
  slug text,
  enabled boolean NOT NULL DEFAULT true,
  last_lead_at timestamptz(3)
);
CALL enable_sync('capture_sources', 'capture-sources');
CREATE UNIQUE INDEX ON capture_sources (slug, workspace_id);
