import { t } from 'i18next';
import { formatFullDate, formatTimeAgo } from '../../utils/dates';
import { formatExactMoney } from '../../utils/money';

export function getProviderName(provider) {
  return t(`opportunities:providers.${provider}`);
}

/** @param {import('../../api/schema').components['schemas']['IntegrationProviderSetup']} setup */
export function listAuthMethods({ isConfigured, acceptsApiToken }) {
  return [isConfigured && 'oauth', acceptsApiToken && 'api_token'].filter(Boolean);
}

/** An integration exists from the first attempt to connect, even a failed one. */
export function hasEverConnected(integration) {
  return (
    Boolean(integration) &&
    (integration.status !== 'disconnected' || Boolean(integration.lastSyncAt))
  );
}

/** Returns the `status` for ConnectionStatusPill. */
export function getDisplayStatus({ status, syncState }) {
  return status === 'connected' && syncState !== 'idle' ? 'syncing' : status;
}

/** The server refuses a sync without valid credentials. */
export function canSync({ status, lastErrorCode }) {
  return status === 'connected' || (status === 'error' && lastErrorCode !== 'ACCESS_REVOKED');
}

export function describeLastSync({ lastSyncAt }) {
  return lastSyncAt
    ? t('integrations:lastSync', { age: formatTimeAgo(lastSyncAt) })
    : t('integrations:neverSynced');
}

export function describeCounts(counts) {
  return ['leads', 'contacts', 'opportunities', counts.skipped > 0 && 'skipped']
    .filter(Boolean)
    .map((name) => t(`integrations:counts.${name}`, { count: counts[name] }))
    .join(' · ');
}

/** @param {import('../../api/schema').components['schemas']['SkippedRecord']} skippedRecord */
export function describeSkipReason({ reasonCode, detail }, { vendor, currency }) {
  if (reasonCode === 'INVALID_VALUE') {
    return t([
      `integrations:skipped.invalidFields.${detail}`,
      'integrations:skipped.reasons.INVALID_VALUE',
    ]);
  }
  return t(`integrations:skipped.reasons.${reasonCode}`, { detail, vendor, currency });
}

/** Formats one side of a change in the write-back preview. */
export function formatChangedValue(field, value, currency) {
  if (value === null) {
    return t('integrations:writeBack.emptyValue');
  }
  const formatFunctionByField = {
    amount: () => formatExactMoney(value, currency),
    closeDate: () => formatFullDate(value),
    status: () => t(`integrations:writeBack.statuses.${value}`),
  };
  return formatFunctionByField[field]?.() ?? value;
}
