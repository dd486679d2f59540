-- Files are read in slices, and a slice of a compressed value decompresses everything before it.
-- Stored values keep their form.
ALTER TABLE attachments ALTER content SET STORAGE EXTERNAL;
ALTER TABLE inbound_mails ALTER content SET STORAGE EXTERNAL;
