-- Removes survey links from received mail. A survey expires after 14 days, so older mail is kept.
DO $$
DECLARE
  received_after constant timestamptz := now() - interval '15 days';
  replacement constant text := '[link removed]';
  -- A line can wrap at any character. In JSON text a line break is escaped.
  optional_wrap constant text := '(?:=?(?:\r?\n|\\n)[> ]{0,20})?';
  link_pattern constant text := '(?:https?://[\w.:-]+)?'
    || replace(
      array_to_string(string_to_array('/public/surveys/', NULL), optional_wrap), '/', '(?:/|_|%2F)'
    )
    || '(?:' || optional_wrap || '[0-9a-f]){40}(?:\?rating=(?:3D)?\d)?';
BEGIN
  UPDATE ticket_messages SET
    body = regexp_replace(body, link_pattern, replacement, 'gi'),
    mail = regexp_replace(mail::text, link_pattern, replacement, 'gi')::jsonb
  WHERE direction = 'in' AND created_at > received_after AND concat(body, mail) ~* link_pattern;

  UPDATE activities SET
    body = regexp_replace(body, link_pattern, replacement, 'gi'),
    mail = regexp_replace(mail::text, link_pattern, replacement, 'gi')::jsonb
  WHERE direction = 'in' AND created_at > received_after AND concat(body, mail) ~* link_pattern;

  UPDATE attachments SET (content, size) = (
    SELECT redacted_content, length(redacted_content)
    FROM decode(
      regexp_replace(encode(content, 'escape'), link_pattern, replacement, 'gi'), 'escape'
    ) AS redacted_content
  )
  WHERE content_type = 'message/rfc822' AND created_at > received_after
    AND encode(content, 'escape') ~* link_pattern;
END $$;
