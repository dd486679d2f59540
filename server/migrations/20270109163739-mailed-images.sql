ALTER TABLE images ADD is_mailed boolean NOT NULL DEFAULT false;

-- Nothing recorded which of these images went out in mail.
UPDATE images SET is_mailed = true WHERE is_used;
