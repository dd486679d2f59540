-- Every role reads members, so logging a routing turn would send each routed lead's owner to all
-- of the workspace's phones. Only routing writes last_assigned_at, and it writes nothing else.
DROP TRIGGER log_change ON members;

CREATE CONSTRAINT TRIGGER log_change AFTER INSERT OR DELETE ON members
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_record_change('members', '');

CREATE CONSTRAINT TRIGGER log_update AFTER UPDATE ON members
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
WHEN (OLD.last_assigned_at IS NOT DISTINCT FROM NEW.last_assigned_at)
EXECUTE FUNCTION log_record_change('members', '');

CREATE OR REPLACE TRIGGER increment_version BEFORE UPDATE ON members FOR EACH ROW
WHEN (OLD.last_assigned_at IS NOT DISTINCT FROM NEW.last_assigned_at)
EXECUTE FUNCTION increment_record_version();

-- It duplicates outbox_receipts_by_age.
DROP INDEX outbox_receipts_created_at_idx;
