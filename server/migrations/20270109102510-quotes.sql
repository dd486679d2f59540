ALTER TABLE workspaces ADD brand_color text, ADD logo_id uuid;

CREATE TABLE products (
  name text NOT NULL,
  sku text,
  unit_price numeric NOT NULL DEFAULT 0 CHECK (unit_price >= 0),
  tax_percent numeric NOT NULL DEFAULT 0 CHECK (tax_percent BETWEEN 0 AND 100),
  active boolean NOT NULL DEFAULT true
);
CALL enable_sync('products', 'products');
CREATE INDEX ON products (workspace_id, name, id);
CREATE UNIQUE INDEX ON products (workspace_id, lower(sku));

-- A counter, unlike max(number), does not give a deleted quote's number out again.
CREATE TABLE quote_counters (
  workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
  last_number integer NOT NULL
);

-- The amounts have no fixed scale, because they keep the precision of the workspace's currency.
CREATE TABLE quotes (
  opportunity_id uuid NOT NULL,
  parent_owner_id uuid,
  replaces_quote_id uuid,
  number integer NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'expired', 'replaced')),
  valid_until date,
  terms text,
  line_items jsonb NOT NULL,
  subtotal_amount numeric NOT NULL,
  tax_amount numeric NOT NULL,
  total_amount numeric NOT NULL,
  heading jsonb,
  token_hash text UNIQUE,
  sent_at timestamptz(3),
  answered_at timestamptz(3),
  answered_by_name text
);
CALL enable_sync('quotes', 'quotes', 'parent_owner_id');
ALTER TABLE quotes
  ADD FOREIGN KEY (workspace_id, opportunity_id) REFERENCES opportunities ON DELETE CASCADE,
  ADD UNIQUE (workspace_id, number);
CREATE INDEX ON quotes (workspace_id, opportunity_id);
CREATE INDEX ON quotes (workspace_id, created_at, id);
CREATE INDEX ON quotes (workspace_id, parent_owner_id, updated_at, id);
CREATE INDEX ON quotes (valid_until) WHERE status = 'sent';

CREATE FUNCTION transfer_quotes() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE quotes SET parent_owner_id = NEW.owner_id
  WHERE workspace_id = NEW.workspace_id AND opportunity_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER transfer_quotes AFTER UPDATE OF owner_id ON opportunities
FOR EACH ROW WHEN (OLD.owner_id IS DISTINCT FROM NEW.owner_id) EXECUTE FUNCTION transfer_quotes();
