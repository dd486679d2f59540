import { Op } from 'sequelize';
import {
  ForbiddenError,
  NotFoundError,
  UnauthorizedError,
  ValidationError,
} from '../../../errors.js';
import { SocialConnection } from '../../../models/SocialConnection.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { isVendorConfigured } from '../../vendors/client/authorizations.js';
import { SOCIAL_VENDORS } from '../../vendors/registry/socialVendors.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { queueLeadEvent } from './leadEvents.js';

function getConfiguredVendor(vendors, provider) {
  if (!Object.hasOwn(SOCIAL_VENDORS, provider) || !isVendorConfigured(vendors[provider])) {
    throw new NotFoundError(`Provider "${provider}" has no webhook`);
  }
  return SOCIAL_VENDORS[provider];
}

export function answerWebhookChallenge(vendors, provider, query) {
  const answer = getConfiguredVendor(vendors, provider).answerChallenge(vendors[provider], query);
  if (answer === null) {
    throw new ForbiddenError(
      'INVALID_CHALLENGE',
      `The query is not a ${provider} webhook challenge`,
    );
  }
  return answer;
}

function parseLeadEvents(vendor, rawBody) {
  try {
    return vendor.parseLeadEvents(rawBody.toString());
  } catch {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'body',
      `body must be a ${vendor.name} webhook event`,
    );
  }
}

/** Stores the events and returns; jobs fetch the leads, so that the network's timeout is met. */
export async function receiveWebhook(vendors, provider, { rawBody, headers }) {
  const vendor = getConfiguredVendor(vendors, provider);
  if (!vendor.isSignatureValid(vendors[provider], rawBody, headers)) {
    throw new UnauthorizedError(
      'INVALID_SIGNATURE',
      'The signature header does not match the body',
    );
  }

  for (const { ownerId, ...event } of parseLeadEvents(vendor, rawBody)) {
    const connections = await SocialConnection.findAll({
      where: { provider, subscriptions: { [Op.contains]: [{ ownerId }] } },
      raw: true,
    });
    for (const connection of connections) {
      const context = await findSystemContext(connection.workspaceId, 'social');
      if (context) {
        await runInTransaction(context, (saveContext) =>
          queueLeadEvent(saveContext, connection, event),
        );
      }
    }
  }
}
