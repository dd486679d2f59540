-- With an array in place of jsonb, the planner assumes that 0.5% of rows have an unused tag and
-- ignores the index.
CREATE FUNCTION lower_tags(tags text[]) RETURNS jsonb
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN to_jsonb(ARRAY(SELECT lower(tag) FROM unnest(tags) AS tag));

CREATE INDEX ON leads USING gin (lower_tags(tags));
CREATE INDEX ON tickets USING gin (lower_tags(tags));

CREATE INDEX ON opportunities (workspace_id, amount, id);

-- The included columns let reports read a period from the index alone.
CREATE INDEX ON activities (workspace_id, at, id) INCLUDE (kind, by_member_id);
