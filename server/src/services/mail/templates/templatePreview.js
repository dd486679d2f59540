import { getRecipient } from '../messages/recipients.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { getVisibleRecord } from '../../core/access/visibleRecords.js';
import { loadMergeValues } from './mergeValues.js';
import { renderTemplate } from './templateRendering.js';

const EXAMPLE_PARENT = {
  record: { number: 1042, subject: 'Question about my order', title: 'Annual contract' },
};
const EXAMPLE_RECIPIENT = {
  firstName: 'Alex',
  lastName: 'Morgan',
  name: 'Alex Morgan',
  email: 'alex@example.com',
  company: 'Example Ltd',
};

async function loadPreviewValues(context, parentType, parentId) {
  if (!parentId) {
    return loadMergeValues(context, EXAMPLE_PARENT, EXAMPLE_RECIPIENT);
  }
  const record = await getVisibleRecord(context, findEntityByParentType(parentType), parentId);
  const parent = { type: parentType, record };
  return loadMergeValues(context, parent, await getRecipient(context, parent));
}

/** @param {object} [links] The links that renderTemplate adds below the body. */
export async function previewTemplate(context, input, links = {}) {
  const { subject = '', body, parentType, parentId } = input;
  const mergeValues = await loadPreviewValues(context, parentType, parentId);
  const content = renderTemplate(context.workspace, { subject, body }, mergeValues, links);
  return { subject: content.subject, html: content.html, text: content.body, mergeValues };
}
