import { mapKeys, omit } from 'es-toolkit';
import { renderFragment, renderPage } from '../../../views/render.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { listRecordEntities } from '../../core/records/entityRegistry.js';
import { formatInstant } from '../../core/workspaces/workspaceTime.js';
import { listChanges } from '../audit/auditChanges.js';
import { loadLookups } from '../audit/auditLog.js';

const ITEMS_MARKER = '<!-- items -->';

export async function* generateJsonExport(_context, { emails, items }) {
  const heading = JSON.stringify({ emails, exportedAt: new Date() }).slice(1, -1);
  yield `{"data":{${heading},"items":[`;

  let separator = '';
  for await (const item of items) {
    yield `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]},"meta":{}}\n';
}

async function listReadableFields(context, { source, values }) {
  const entry = {
    entity: listRecordEntities().find(({ model }) => model.tableName === source)?.name,
    op: 'create',
    newValues: {
      ...omit(values, ['id', 'content', 'customFields', 'sequenceNumber']),
      ...mapKeys(values.customFields ?? {}, (_value, id) => getCustomFieldPath({ id })),
    },
  };
  return listChanges(entry, await loadLookups(context, [entry])).filter(({ newText }) => newText);
}

export async function* generateHtmlExport(context, { emails, items }) {
  const { workspace } = context;
  const [pageStart, pageEnd] = renderPage('personExport', {
    workspace,
    title: 'Your data',
    emails: emails.join(', ') || 'you',
    exportedAt: formatInstant(workspace, new Date()),
  }).split(ITEMS_MARKER);
  yield pageStart;

  for await (const item of items) {
    const { label, values, excerpts } = item;
    const view = {
      heading: values ? label : `Mentioned in: ${label}`,
      excerpts,
      fields: values && (await listReadableFields(context, item)),
      file: values?.content && { name: values.fileName ?? 'message.eml', content: values.content },
    };
    yield renderFragment('personExportItem', view);
  }
  yield pageEnd;
}
