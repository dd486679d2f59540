import { usePermission, useProfile } from '../../api/sessionHooks';
import { useCanOpenScreen } from '../../core/featureRegistry';
import { useEntityCoverage } from '../../sync/syncHooks';
import { useCachedRecords } from '../../sync/useRecordList';
import { SETUP_STEPS } from './setupSteps';

/** Returns undefined until the entity's first pull ends. Without `permission`, there is no pull. */
function useLoadedRecords(entity, permission = 'settings.manage') {
  const records = useCachedRecords(entity);
  const { coverage } = useEntityCoverage(entity);
  return usePermission(permission) && coverage === 'loading' ? undefined : records;
}

/** Returns null while the records load. */
function useSetupState() {
  const state = {
    workspace: useProfile().workspace,
    leads: useLoadedRecords('leads', 'leads.read'),
    contacts: useLoadedRecords('contacts', 'contacts.read'),
    companies: useLoadedRecords('companies', 'companies.read'),
    tickets: useLoadedRecords('tickets', 'tickets.read'),
    members: useLoadedRecords('members'),
    invitations: useLoadedRecords('invitations'),
    integrations: useLoadedRecords('integrations'),
    captureSources: useLoadedRecords('capture-sources'),
    routingRules: useLoadedRecords('routing-rules'),
    scoringRules: useLoadedRecords('scoring-rules'),
    sendingDomains: useLoadedRecords('sending-domains'),
    forwardingRoutes: useLoadedRecords('forwarding-routes'),
  };
  return Object.values(state).every(Boolean) ? state : null;
}

/** Lists the steps whose screen the member may open. */
export function usePermittedSetupSteps() {
  const canOpenScreen = useCanOpenScreen();
  return SETUP_STEPS.filter(({ screen }) => canOpenScreen(screen));
}

/** Lists those of `steps` that are not done, and none while the records load. */
export function useRemainingSetupSteps(steps) {
  const state = useSetupState();
  return state ? steps.filter(({ isDone }) => !isDone(state)) : [];
}
