-- Removes survey links from the text files of received mail, and from the Base64 parts of attached
-- emails. A survey expires after 14 days, so older files are kept.
CREATE FUNCTION pg_temp.remove_survey_links(content bytea) RETURNS bytea
LANGUAGE plpgsql AS $$
DECLARE
  -- A line can wrap at any character.
  optional_wrap constant text := '(?:=?\r?\n[> ]{0,20})?';
  link_pattern constant text := '(?:https?://[\w.:-]+)?'
    || replace(
      array_to_string(string_to_array('/public/surveys/', NULL), optional_wrap), '/', '(?:/|_|%2F)'
    )
    || '(?:' || optional_wrap || '[0-9a-f]){40}(?:\?rating=(?:3D)?\d)?';
  source text := regexp_replace(encode(content, 'escape'), link_pattern, '[link removed]', 'gi');
  encoded_body text;
  body bytea;
  redacted_body bytea;
BEGIN
  FOR encoded_body IN
    SELECT btrim(matches[1], E'\r\n')
    FROM regexp_matches(source, '\n\r?\n[A-Za-z0-9+/]{40}[A-Za-z0-9+/=\r\n]*', 'g') AS matches
  LOOP
    BEGIN
      body := decode(encoded_body, 'base64');
    EXCEPTION WHEN invalid_parameter_value THEN
      CONTINUE;
    END;

    redacted_body := pg_temp.remove_survey_links(body);
    IF redacted_body <> body THEN
      source := replace(source, encoded_body, replace(encode(redacted_body, 'base64'), E'\n', E'\r\n'));
    END IF;
  END LOOP;

  RETURN decode(source, 'escape');
END $$;

WITH redacted_files AS MATERIALIZED (
  SELECT workspace_id, id, pg_temp.remove_survey_links(content) AS content FROM attachments
  WHERE content_type ~ '^(message|text)/' AND created_at > now() - interval '15 days'
    AND workspace_id IN (
      SELECT workspace_id FROM surveys
      WHERE answered_at IS NULL AND sent_at > now() - interval '15 days'
    )
    AND (workspace_id, parent_id) IN (
      SELECT workspace_id, id FROM ticket_messages WHERE direction = 'in'
      UNION ALL
      SELECT workspace_id, id FROM activities WHERE direction = 'in'
    )
)
UPDATE attachments SET content = redacted_files.content, size = length(redacted_files.content)
FROM redacted_files
WHERE (attachments.workspace_id, attachments.id) = (redacted_files.workspace_id, redacted_files.id)
  AND attachments.content <> redacted_files.content;

DROP FUNCTION pg_temp.remove_survey_links;
