import { NotFoundError } from '../../../errors.js';
import { CaptureSource } from '../../../models/CaptureSource.js';
import { findRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findFormContext } from './formSlugs.js';
import { captureFormPost } from './formSubmissions.js';

/** A field that forms hide from people, so that only bots fill it. */
export const HONEYPOT_FIELD_NAME = '_gotcha';

export function isSpamSubmission(fields) {
  return fields.some(({ name, value }) => name === HONEYPOT_FIELD_NAME && value !== '');
}

/**
 * Returns `{ context, source }` for the enabled source of a web form or a landing page; otherwise
 * throws NotFoundError.
 */
export async function getForm(slug, workspaceSlug) {
  const context = await findFormContext(slug, workspaceSlug);
  const source = context && (await findRecord(context, CaptureSource, { slug, enabled: true }));

  if (!source) {
    throw new NotFoundError(`Form "${slug}" does not exist or is disabled`);
  }
  return { context, source };
}

/**
 * Spam is dropped without an error, so that its sender cannot tell.
 * @param {{ fields: object[], clientAddress: string }} post
 * @returns {Promise<{ needsConfirmation: boolean }>}
 */
export async function submitWebForm({ context, source }, post) {
  if (isSpamSubmission(post.fields)) {
    return { needsConfirmation: false };
  }
  return runInTransaction(context, (captureContext) =>
    captureFormPost(captureContext, { ...post, source, form: source }),
  );
}
