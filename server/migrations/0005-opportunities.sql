CREATE TABLE contacts (
  name text NOT NULL,
  email text,
  phone text,
  company text,
  lead_id uuid,
  custom_fields jsonb NOT NULL DEFAULT '{}',
  search_text text GENERATED ALWAYS AS (build_search_text(phone, name, company, email)) STORED
);
CALL enable_sync('contacts', 'contacts');
ALTER TABLE contacts
  ADD FOREIGN KEY (workspace_id, lead_id) REFERENCES leads ON DELETE SET NULL (lead_id);
CREATE UNIQUE INDEX contacts_unique_email ON contacts (workspace_id, lower(email));
CREATE INDEX ON contacts (workspace_id, created_at, id);
CREATE INDEX ON contacts (workspace_id, lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON contacts USING gin (workspace_id, search_text gin_trgm_ops);

CREATE TABLE stages (
  name text NOT NULL,
  "order" integer NOT NULL,
  probability integer NOT NULL CHECK (probability BETWEEN 0 AND 100)
);
CALL enable_sync('stages', 'stages');

CREATE TABLE opportunities (
  contact_id uuid NOT NULL,
  lead_id uuid,
  title text NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount >= 0),
  stage_id uuid NOT NULL,
  close_date date NOT NULL,
  owner_id uuid,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'won', 'lost')),
  lost_reason text CHECK (status <> 'lost' OR lost_reason IS NOT NULL),
  tags text[] NOT NULL DEFAULT '{}',
  external_ids jsonb NOT NULL DEFAULT '{}',
  custom_fields jsonb NOT NULL DEFAULT '{}',
  search_text text GENERATED ALWAYS AS (normalize_search_text(title)) STORED
);
CALL enable_sync('opportunities', 'opportunities', 'owner_id');
ALTER TABLE opportunities
  ADD FOREIGN KEY (workspace_id, contact_id) REFERENCES contacts,
  ADD FOREIGN KEY (workspace_id, lead_id) REFERENCES leads ON DELETE SET NULL (lead_id),
  ADD FOREIGN KEY (workspace_id, stage_id) REFERENCES stages,
  ADD FOREIGN KEY (workspace_id, owner_id) REFERENCES members;
CREATE INDEX ON opportunities (workspace_id, created_at, id);
CREATE INDEX ON opportunities (workspace_id, close_date, id) INCLUDE (owner_id, status, amount);
CREATE INDEX ON opportunities (workspace_id, contact_id);
CREATE INDEX ON opportunities (workspace_id, lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON opportunities (workspace_id, stage_id, status, close_date, id);
CREATE INDEX ON opportunities (workspace_id, owner_id, updated_at, id);
CREATE INDEX ON opportunities USING gin (workspace_id, search_text gin_trgm_ops);

CREATE TABLE opportunity_totals (
  workspace_id uuid NOT NULL REFERENCES sync_clocks ON DELETE CASCADE,
  status text NOT NULL,
  close_month text NOT NULL,
  owner_id uuid,
  stage_id uuid NOT NULL,
  opportunity_count integer NOT NULL,
  amount numeric NOT NULL,
  UNIQUE NULLS NOT DISTINCT (workspace_id, status, close_month, owner_id, stage_id)
);

CREATE FUNCTION add_to_opportunity_totals(opportunity opportunities, delta integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO opportunity_totals AS stored
  VALUES (
    opportunity.workspace_id, opportunity.status, to_char(opportunity.close_date, 'YYYY-MM'),
    opportunity.owner_id, opportunity.stage_id, delta, delta * opportunity.amount
  )
  ON CONFLICT (workspace_id, status, close_month, owner_id, stage_id) DO UPDATE SET
    opportunity_count = stored.opportunity_count + delta,
    amount = stored.amount + excluded.amount;
END $$;

-- Total rows are locked only after the clock; the reverse order deadlocks.
CREATE FUNCTION maintain_opportunity_totals() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF advance_sync_clock(coalesce(NEW.workspace_id, OLD.workspace_id)) IS NULL THEN
    RETURN NULL;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    PERFORM add_to_opportunity_totals(OLD, -1);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM add_to_opportunity_totals(NEW, 1);
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER maintain_totals
AFTER INSERT OR DELETE OR UPDATE OF status, close_date, owner_id, stage_id, amount ON opportunities
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION maintain_opportunity_totals();

-- The stage ids have no foreign key, and the names are copies: history outlives a stage.
CREATE TABLE stage_changes (
  opportunity_id uuid NOT NULL,
  parent_owner_id uuid,
  from_stage_id uuid,
  from_stage_name text,
  to_stage_id uuid NOT NULL,
  to_stage_name text NOT NULL,
  at timestamptz(3) NOT NULL,
  by_member_id uuid
);
CALL enable_sync('stage_changes', 'stage-changes', 'parent_owner_id');
ALTER TABLE stage_changes
  ADD FOREIGN KEY (workspace_id, opportunity_id) REFERENCES opportunities ON DELETE CASCADE,
  ADD FOREIGN KEY (workspace_id, by_member_id) REFERENCES members;
CREATE INDEX ON stage_changes (workspace_id, opportunity_id);
CREATE INDEX ON stage_changes (workspace_id, parent_owner_id, updated_at, id);
