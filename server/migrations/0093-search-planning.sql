-- The planner reads a common term's matches in list order and a rare term's from the trigram
-- index. The default sample of 100 values cannot tell a term in 0.2% of rows from one in 2%.
ALTER TABLE leads ALTER search_text SET STATISTICS 1000;

-- Each search reads the whole list of entries that wait to be merged into the index. The unit is
-- kilobytes, and the default is 4096.
ALTER INDEX leads_workspace_id_search_text_idx SET (gin_pending_list_limit = 1024);
ALTER INDEX contacts_workspace_id_search_text_idx SET (gin_pending_list_limit = 1024);
ALTER INDEX opportunities_workspace_id_search_text_idx SET (gin_pending_list_limit = 1024);
ALTER INDEX tickets_workspace_id_search_text_idx SET (gin_pending_list_limit = 1024);

ANALYZE leads (search_text);
