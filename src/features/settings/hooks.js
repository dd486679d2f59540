import { useEntityCoverage } from '../../sync/syncHooks';
import { useCachedRecords } from '../../sync/useRecordList';

/** Returns undefined until the entity's first pull ends. */
function useLoadedRecords(entity) {
  const records = useCachedRecords(entity);
  return useEntityCoverage(entity).coverage === 'loading' ? undefined : records;
}

/** Every workspace starts with an email source, so that one counts only after its first lead. */
function isSourceInUse(source) {
  return source.kind !== 'email' || Boolean(source.lastLeadAt);
}

/** Maps each set-up step to whether it is done. Returns null while the records load. */
export function useSetupProgress() {
  const members = useLoadedRecords('members');
  const invitations = useLoadedRecords('invitations');
  const captureSources = useLoadedRecords('capture-sources');
  const scoringRules = useLoadedRecords('scoring-rules');
  const tickets = useLoadedRecords('tickets');
  const routes = useLoadedRecords('forwarding-routes');

  if (![members, invitations, captureSources, scoringRules, tickets, routes].every(Boolean)) {
    return null;
  }
  return {
    inviteTeam: members.length > 1 || invitations.length > 0,
    setUpCapture: captureSources.some(isSourceInUse),
    addScoringRule: scoringRules.length > 0,
    forwardSupportMail:
      tickets.some((ticket) => ticket.source === 'email') ||
      routes.some(({ mailbox, status }) => mailbox === 'support' && status === 'verified'),
  };
}
