ALTER TABLE leads
  ADD job_title text,
  ADD address text,
  ADD other_emails text[] NOT NULL DEFAULT '{}',
  ADD other_phones text[] NOT NULL DEFAULT '{}';

ALTER TABLE contacts
  ADD job_title text,
  ADD address text,
  ADD other_emails text[] NOT NULL DEFAULT '{}',
  ADD other_phones text[] NOT NULL DEFAULT '{}',
  ADD owner_id uuid,
  ADD tags text[] NOT NULL DEFAULT '{}',
  ADD FOREIGN KEY (workspace_id, owner_id) REFERENCES members;
CREATE INDEX ON contacts (workspace_id, owner_id, created_at, id) WHERE owner_id IS NOT NULL;
CREATE INDEX ON contacts USING gin (lower_tags(tags));

-- Every email address of a lead or contact, in lower case. The key gives an address to one record
-- of each table, which an index on an array cannot enforce. Only the triggers below write here.
CREATE TABLE person_emails (
  workspace_id uuid NOT NULL,
  entity text NOT NULL,
  email text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (workspace_id, entity, email)
);

INSERT INTO person_emails
SELECT workspace_id, 'leads', lower(email), id FROM leads WHERE email IS NOT NULL
UNION ALL
SELECT workspace_id, 'contacts', lower(email), id FROM contacts WHERE email IS NOT NULL;

-- The argument of both trigger functions is the entity name.
CREATE FUNCTION insert_person_emails() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO person_emails
  SELECT DISTINCT workspace_id, TG_ARGV[0], lower(person_email), id
  FROM new_rows, unnest(array_remove(other_emails || email, NULL)) AS person_email;

  RETURN NULL;
END $$;

CREATE FUNCTION replace_person_emails() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  old_email text;
BEGIN
  FOREACH old_email IN ARRAY array_remove(OLD.other_emails || OLD.email, NULL) LOOP
    DELETE FROM person_emails
    WHERE workspace_id = OLD.workspace_id AND entity = TG_ARGV[0] AND email = lower(old_email);
  END LOOP;

  IF TG_OP = 'UPDATE' THEN
    INSERT INTO person_emails
    SELECT DISTINCT NEW.workspace_id, TG_ARGV[0], lower(new_email), NEW.id
    FROM unnest(array_remove(NEW.other_emails || NEW.email, NULL)) AS new_email;
  END IF;

  RETURN NULL;
END $$;

CREATE TRIGGER insert_emails AFTER INSERT ON leads REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION insert_person_emails('leads');
CREATE TRIGGER replace_emails AFTER DELETE OR UPDATE OF email, other_emails ON leads
FOR EACH ROW EXECUTE FUNCTION replace_person_emails('leads');

CREATE TRIGGER insert_emails AFTER INSERT ON contacts REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION insert_person_emails('contacts');
CREATE TRIGGER replace_emails AFTER DELETE OR UPDATE OF email, other_emails ON contacts
FOR EACH ROW EXECUTE FUNCTION replace_person_emails('contacts');

-- The last seven digits before any extension, which every way of writing a number has in common.
CREATE FUNCTION list_phone_keys(phones text[]) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  phone text;
  digits text;
  phone_keys text[] := '{}';
BEGIN
  FOREACH phone IN ARRAY phones LOOP
    digits := regexp_replace(substring(phone FROM '[0-9][^A-Za-z#,;]*'), '[^0-9]', '', 'g');
    IF length(digits) >= 7 THEN
      phone_keys := phone_keys || right(digits, 7);
    END IF;
  END LOOP;
  RETURN phone_keys;
END $$;

-- An import looks up a batch of numbers, and each lookup would read the whole pending list.
CREATE INDEX leads_by_phone ON leads USING gin (list_phone_keys(other_phones || phone))
  WITH (fastupdate = off);
CREATE INDEX contacts_by_phone ON contacts USING gin (list_phone_keys(other_phones || phone))
  WITH (fastupdate = off);
