import { randomBytes, randomUUID } from 'node:crypto';
import { deburr } from 'es-toolkit';
import { settings } from '../../../config/settings.js';
import { ValidationError } from '../../../errors.js';
import { SyncClock } from '../../../models/SyncClock.js';
import { Workspace } from '../../../models/Workspace.js';
import { publishAccessChangeAfterCommit } from '../../core/access/accessEvents.js';
import { createSystemActor } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { getUser } from '../../core/users/users.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { recordAuditedUpdate } from '../../core/history/auditEvents.js';
import { replaceLogo } from '../../core/brand/logos.js';
import { buildRisingMailLimit } from '../../mail/outgoing/mailQuota.js';
import { createDefaultPipeline } from '../../sales/opportunities/pipelines.js';
import { normalizeValues } from '../../core/records/normalization.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { assertCanRequireTwoStep } from '../twoStep/workspacePolicy.js';
import { joinWorkspace } from './members.js';
import { serializeWorkspace } from './workspaceSerialization.js';
import { assertBusinessHours } from '../../core/workspaces/businessHours.js';
import { isTimeZone } from '../../core/workspaces/workspaceTime.js';

const MAX_SLUG_NAME_LENGTH = 24;
const SLUG_SUFFIX_BYTE_COUNT = 3;
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

function generateSlug(workspaceName) {
  const shortName = deburr(workspaceName).toLowerCase().slice(0, MAX_SLUG_NAME_LENGTH);
  const words = shortName.match(/[a-z0-9]+/g) ?? ['team'];
  return [...words, randomBytes(SLUG_SUFFIX_BYTE_COUNT).toString('hex')].join('-');
}

function assertTimeZone(timeZone) {
  if (!isTimeZone(timeZone)) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'timeZone',
      `timeZone must be an IANA name, received "${timeZone}"`,
    );
  }
}

function assertCurrency(currency) {
  if (!CURRENCY_CODES.has(currency)) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'currency',
      `currency must be an ISO 4217 code, received "${currency}"`,
    );
  }
}

/** Creates a workspace with the session's user as its admin, and switches the session to it. */
export async function createWorkspace(session, { name, currency, timeZone = 'UTC' }) {
  assertCurrency(currency);
  assertTimeZone(timeZone);
  const user = await getUser(session.userId);
  const actor = createSystemActor('account');

  return runInTransaction({ workspaceId: randomUUID(), actor }, async (baseContext) => {
    const { workspaceId, transaction } = baseContext;
    const values = {
      id: workspaceId,
      name: name.trim(),
      slug: generateSlug(name),
      currency,
      timeZone,
      ...buildRisingMailLimit(settings.newWorkspaceMailsPerDay),
    };
    const { dataValues: workspace } = await Workspace.create(values, { transaction });
    await SyncClock.create({ workspaceId }, { transaction });

    const context = { ...baseContext, workspace };
    await createDefaultPipeline(context);
    await publishEvent(context, 'workspace_created', workspace);
    return joinWorkspace(context, { session, user, role: 'admin' });
  });
}

export async function updateWorkspace(context, changes) {
  // Campaign mail needs the postal address, so a marketer may set that field.
  const isAddressOnly = Object.keys(changes).every((field) => field === 'postalAddress');
  assertPermission(context, isAddressOnly ? 'marketing.edit' : 'settings.manage');
  if (changes.timeZone !== undefined) {
    assertTimeZone(changes.timeZone);
  }
  if (changes.businessHours) {
    assertBusinessHours(changes.businessHours);
  }
  if (changes.requiresTwoStep) {
    await assertCanRequireTwoStep(context);
  }

  const workspace = await runInTransaction(context, async (editContext) => {
    const { transaction, editedAt } = editContext;
    const options = { where: { id: context.workspaceId }, raw: true, transaction };
    const before = await Workspace.findOne({ ...options, lock: transaction.LOCK.NO_KEY_UPDATE });
    if (changes.logoId !== undefined) {
      await replaceLogo(editContext, changes.logoId);
    }
    if (changes.requiresTwoStep) {
      publishAccessChangeAfterCommit(editContext, context.workspaceId);
    }

    const [, [after]] = await Workspace.update(
      { ...normalizeValues(changes), updatedAt: editedAt },
      { ...options, returning: true },
    );
    const fields = Object.keys(changes);
    await recordAuditedUpdate(editContext, 'workspaces', { before, after, fields });
    return after;
  });
  return serializeWorkspace(workspace);
}
