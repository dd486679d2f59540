import { extendTimeouts } from '../../../config/database.js';
import { ConflictError, ValidationError } from '../../../errors.js';
import { assertImagesExist } from '../../core/brand/images.js';
import { assertMonthlyMailsAvailable } from '../../core/limits/campaignMailLimit.js';
import { assertCampaignQuotaAvailable } from '../../mail/outgoing/mailQuota.js';
import { parseMarkdown } from '../../mail/templates/markdownParsing.js';
import { countAudience } from './audience.js';
import { assertContentSendable } from './campaignDrafts.js';
import { assertCampaignsNotPaused } from './campaignPauses.js';

// The target of a layout's button until the author gives it one.
const PLACEHOLDER_URL = '#';

function assertButtonsComplete({ body }) {
  const button = parseMarkdown(body)
    .flatMap((token) => token.children ?? [])
    .find((token) => token.type === 'button' && token.attrGet('href') === PLACEHOLDER_URL);
  if (button) {
    const message = `Button "${button.content}" in body must have a URL, received "${PLACEHOLDER_URL}"`;
    throw new ValidationError('BUTTON_URL_REQUIRED', 'body', message);
  }
}

export async function assertCampaignSendable(context, campaign, sendTime, expectedRecipientCount) {
  await assertCampaignsNotPaused(context);
  assertContentSendable(campaign);
  assertButtonsComplete(campaign);
  await assertImagesExist(context, campaign, 'body');

  await extendTimeouts(context);
  const { recipientCount } = await countAudience(context, campaign.segment);
  if (recipientCount === 0) {
    throw new ValidationError(
      'NO_RECIPIENTS',
      'segment',
      'segment must match at least one recipient whose email is not suppressed',
    );
  }
  if (expectedRecipientCount !== undefined && recipientCount !== expectedRecipientCount) {
    throw new ConflictError(
      'AUDIENCE_CHANGED',
      `expectedRecipientCount must be ${recipientCount}, received ${expectedRecipientCount}`,
    );
  }
  await assertMonthlyMailsAvailable(context, recipientCount, sendTime);
  if (!context.workspace.postalAddress) {
    throw new ValidationError(
      'POSTAL_ADDRESS_REQUIRED',
      'postalAddress',
      'workspace.postalAddress is required in campaign mail',
    );
  }
  if (!campaign.spreadsOverDays) {
    await assertCampaignQuotaAvailable(context, recipientCount, sendTime);
  }
}
