import { logger } from '../../../config/logger.js';
import { isMissingRecordError, resolveDnsRecords } from '../../../config/dnsResolver.js';
import { SendingDomain } from '../../../models/SendingDomain.js';
import { buildSystemContext } from '../../core/access/actors.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { getRecord, updateRecords } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { isRecordPublished } from './dnsRecords.js';
import { assertDomainAvailable } from './sendingDomains.js';

const NOTIFICATION_KIND_BY_STATUS = { verified: 'domain_verified', pending: 'domain_unverified' };

function notifyDomainChange(context, { id, domain }, kind) {
  return notifyAdmins(context, { kind, title: domain, parentType: 'sending_domain', parentId: id });
}

/** Returns null when DNS gives no answer, which says nothing about the record. */
async function lookUpRecord(dnsRecord) {
  try {
    const publishedRecords = await resolveDnsRecords(dnsRecord.name, 'TXT');
    const publishedValues = publishedRecords.map((strings) => strings.join(''));
    return isRecordPublished(dnsRecord, publishedValues);
  } catch (error) {
    return isMissingRecordError(error) ? false : null;
  }
}

/** @param {(boolean | null)[]} lookupResults One for each of the domain's `dnsRecords`. */
async function saveVerification(context, id, lookupResults) {
  const sendingDomain = await getRecord(context, SendingDomain, id, { lock: true });
  const dnsRecords = sendingDomain.dnsRecords.map((dnsRecord, index) => ({
    ...dnsRecord,
    isFound: lookupResults[index] ?? dnsRecord.isFound,
  }));
  const isVerified = dnsRecords.every(({ isFound }) => isFound);
  if (isVerified) {
    await assertDomainAvailable(context, sendingDomain.domain);
  }

  const changes = {
    dnsRecords,
    status: isVerified ? 'verified' : 'pending',
    verifiedAt: isVerified ? (sendingDomain.verifiedAt ?? context.editedAt) : null,
    checkedAt: context.editedAt,
    hasLookupFailed: lookupResults.includes(null),
    isRefusedByRelay: false,
  };
  const [savedDomain] = await updateRecords(context, SendingDomain, { id }, changes);

  if (savedDomain.status !== sendingDomain.status) {
    await notifyDomainChange(context, savedDomain, NOTIFICATION_KIND_BY_STATUS[savedDomain.status]);
  }
  return savedDomain;
}

export async function verifySendingDomain(callerContext, id) {
  const { dnsRecords } = await getRecord(callerContext, SendingDomain, id);
  const lookupResults = await Promise.all(dnsRecords.map(lookUpRecord));

  return runInTransaction(callerContext, (context) => saveVerification(context, id, lookupResults));
}

/** Takes the workspace's domain out of use until its next check. */
export function recordRelayRefusal(callerContext) {
  return runInTransaction(buildSystemContext(callerContext, 'mail'), async (context) => {
    const [refusedDomain] = await updateRecords(
      context,
      SendingDomain,
      { isRefusedByRelay: false },
      { isRefusedByRelay: true },
    );
    if (refusedDomain) {
      await notifyDomainChange(context, refusedDomain, 'domain_refused');
    }
  });
}

/** Checks each domain once a day, and on every run after a lookup that failed. */
export async function recheckSendingDomains() {
  const dueDomains = await queryRows(
    {},
    `SELECT domains.id, workspace_id AS "workspaceId"
     FROM sending_domains domains JOIN workspaces ON workspaces.id = workspace_id
     WHERE workspaces.deleted_at IS NULL
       AND (checked_at IS NULL OR has_lookup_failed OR checked_at < now() - interval '1 day')`,
  );

  for (const { id, workspaceId } of dueDomains) {
    try {
      await verifySendingDomain(await findSystemContext(workspaceId, 'mail'), id);
    } catch (error) {
      logger.warn({ err: error, sendingDomainId: id }, 'Cannot recheck sending domain');
    }
  }
}
