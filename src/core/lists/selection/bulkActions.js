import { t } from 'i18next';
import Eraser from 'lucide-react-native/icons/eraser';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import { buildRequiredTextRule, tagsRule } from '../../../api/validation';
import { buildDeletionUndo } from '../../../sync/deletionUndo';
import { addTags, hasTag, listTagsByUsage } from '../../../utils/tags';
import { toTextOptions } from '../filters/customFieldRules';

/**
 * @typedef {object} BulkAction
 * @property {string} labelKey
 * @property {Function} icon
 * @property {string} permission
 * @property {string} [tone]
 * @property {(context: BulkContext) => Promise<BulkChange | undefined>} chooseChange Asks what it
 *   needs, and resolves to a falsy value when the user cancels.
 *
 * @typedef {object} BulkContext
 * @property {object} dialogs
 * @property {import('../../featureRegistry').RecordType} recordType
 * @property {number} count
 * @property {string} subject A record's name, or a count such as "3 leads".
 * @property {string} noun Starts a toast: "Lead" or "3 leads".
 * @property {object[]} [records] Absent when the server holds the selection.
 * @property {object[]} ownerOptions
 * @property {() => string[]} listTags The entity's tags, most used first.
 * @property {(entity: string) => object[]} listRecords Reads the cache.
 *
 * @typedef {object} BulkChange
 * @property {{ type: string, values?: object }} action What a bulk job applies on the server.
 * @property {(edits: object, entity: string, record: object) => Promise} [queueEdit] The same for
 *   the outbox. By default it updates the record with `action.values`.
 * @property {(record: object) => boolean} [isApplicable] Other picked records are skipped.
 * @property {string} name Names the job, such as "Assign 900 leads to Jonas".
 * @property {string} successMessage
 * @property {typeof buildDeletionUndo} [buildUndoAction] Returns the action of that message's toast.
 * @property {boolean} [isConfirmed] A job then starts without a further question.
 */

const MAX_TAG_SUGGESTION_COUNT = 8;

/** @returns {BulkAction} */
export function buildAssignAction(permission, field = 'ownerId') {
  async function chooseChange({ dialogs, subject, noun, records, ownerOptions }) {
    const owner = await dialogs.chooseOption({
      title: t('lists:assign.title'),
      subtitle: subject,
      options: [...ownerOptions, { value: null, label: t('unassigned') }],
      selectedValue: records?.length === 1 ? records[0][field] : undefined,
    });
    if (!owner) {
      return undefined;
    }

    const texts = { subject, noun, name: owner.label, context: owner.value ? undefined : 'nobody' };
    return {
      action: { type: 'update', values: { [field]: owner.value } },
      name: t('lists:assign.name', texts),
      successMessage: t('lists:assign.done', texts),
    };
  }

  return { labelKey: 'lists:assign.action', icon: UserCheck, permission, chooseChange };
}

async function chooseAddedTags({ dialogs, subject, noun, records = [{}], listTags }) {
  const buildTags = (record, text) => addTags(record.tags ?? [], text.split(','));
  const tagText = await dialogs.promptText({
    title: t('form.addTag'),
    subtitle: subject,
    label: t('lists:tags.tag'),
    kind: 'verbatim',
    suggestions: listTags().slice(0, MAX_TAG_SUGGESTION_COUNT),
    rule: buildRequiredTextRule('ShortText').test('tagLimit', t('lists:addTags.limit'), (text) =>
      records.every((record) => tagsRule.isValidSync(buildTags(record, text))),
    ),
    confirmLabel: t('lists:addTags.confirm'),
  });

  return (
    tagText && {
      action: { type: 'add_tags', values: { tags: buildTags({}, tagText) } },
      queueEdit: (edits, entity, record) =>
        edits.updateRecord(entity, record, { tags: buildTags(record, tagText) }),
      name: t('lists:addTags.name', { subject, tags: tagText }),
      successMessage: t('lists:addTags.done', { noun }),
      isConfirmed: true,
    }
  );
}

async function chooseRemovedTag({ dialogs, subject, records, listTags }) {
  const tags = records ? listTagsByUsage(records) : listTags();
  const option = await dialogs.chooseOption({
    title: t('lists:removeTag.title'),
    subtitle: tags.length > 0 ? subject : t('lists:removeTag.unused'),
    options: toTextOptions(tags),
  });
  if (!option) {
    return undefined;
  }

  const removedTags = [option.value];
  return {
    action: { type: 'remove_tags', values: { tags: removedTags } },
    queueEdit: (edits, entity, record) =>
      edits.updateRecord(entity, record, {
        tags: record.tags?.filter((tag) => !hasTag(removedTags, tag)),
      }),
    name: t('lists:removeTag.name', { subject, tag: option.value }),
    successMessage: t('lists:removeTag.done'),
  };
}

/** @returns {BulkAction} */
export function buildAddTagsAction(permission) {
  return { labelKey: 'lists:addTags.action', icon: Tag, permission, chooseChange: chooseAddedTags };
}

/** @returns {BulkAction} */
export function buildRemoveTagAction(permission) {
  const labelKey = 'lists:removeTag.action';
  return { labelKey, icon: Eraser, permission, chooseChange: chooseRemovedTag };
}

/**
 * @param {string} messageKey Says what a deletion removes besides the records.
 * @returns {BulkAction}
 */
export function buildDeleteAction(permission, messageKey) {
  async function chooseChange({ dialogs, subject, noun }) {
    const name = t('lists:delete.name', { subject });
    const isConfirmed = await dialogs.confirmAction({
      title: t('lists:jobs.confirmTitle', { name }),
      message: t(messageKey),
      confirmLabel: t('actions.delete'),
    });

    return (
      isConfirmed && {
        action: { type: 'delete' },
        queueEdit: (edits, entity, record) => edits.deleteRecord(entity, record),
        name,
        successMessage: t('lists:delete.done', { noun }),
        buildUndoAction: buildDeletionUndo,
        isConfirmed,
      }
    );
  }

  return { labelKey: 'actions.delete', icon: Trash, tone: 'danger', permission, chooseChange };
}
