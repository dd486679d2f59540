-- A restored file keeps this form, and a slice of a compressed value decompresses everything before it.
ALTER TABLE spam_records ALTER content SET STORAGE EXTERNAL;
