import { NotFoundError } from '../../errors.js';
import { CaptureSource } from '../../models/CaptureSource.js';
import { runInTransaction } from '../records/transactions.js';
import { findSystemContext } from '../workspaces/workspaceLookup.js';
import { captureLead } from './leadCapture.js';

/** A field that forms hide from people, so that only bots fill it. */
export const HONEYPOT_FIELD_NAME = '_gotcha';

export function isSpamSubmission(fields) {
  return fields.some(({ name, value }) => name === HONEYPOT_FIELD_NAME && value !== '');
}

/** Returns `{ context, source }` for an enabled web form; otherwise throws NotFoundError. */
export async function getWebForm(slug, workspaceSlug) {
  const source = await CaptureSource.findOne({
    where: { slug, kind: 'web_form', enabled: true },
    raw: true,
  });
  const context = source && (await findSystemContext(source.workspaceId));

  if (!context || (workspaceSlug && workspaceSlug !== context.workspace.slug)) {
    throw new NotFoundError(`Form "${slug}" does not exist or is disabled`);
  }
  return { context, source };
}

/** Spam is dropped without an error, so that its sender cannot tell. */
export async function submitWebForm({ context, source }, fields) {
  if (isSpamSubmission(fields)) {
    return;
  }
  await runInTransaction(context, (captureContext) => captureLead(captureContext, source, fields));
}
