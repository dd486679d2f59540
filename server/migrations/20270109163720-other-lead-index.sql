-- log_record_change searches this index for every activity of a lead. Each search scanned the whole
-- pending list, to which every write of an opportunity adds.
ALTER INDEX opportunities_other_lead_ids_idx SET (fastupdate = off);
SELECT gin_clean_pending_list('opportunities_other_lead_ids_idx');
