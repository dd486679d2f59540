import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getContractSchema, getEnumValues } from '../../../api/validation';
import { Button, Column, ErrorNotice, ListGroup, useDialogs } from '../../../design-system';
import { useTemplateOptions } from '../../templates/hooks';
import { ICON_BY_ACTION_TYPE } from '../actionIcons';
import { useNewTemplate } from '../useNewTemplate';
import { ActionEditor, NEW_TEMPLATE_REQUEST } from './ActionEditor';
import { ActionRow } from './ActionRow';

const MAX_ACTION_COUNT = getContractSchema('WorkflowFields.actions').maxItems;
const DEFAULTS_BY_ACTION_TYPE = { create_task: { dueInHours: 24 } };

export function ActionsCard({ form, catalog }) {
  const { t } = useTranslation('workflows');
  const { showActions, showSheet } = useDialogs();
  const { field, fieldState } = useController({ control: form.control, name: 'actions' });
  const hasTemplates = useTemplateOptions('workflow').length > 0;
  const writeTemplate = useNewTemplate();
  const actions = field.value;

  async function promptForNewEmailAction() {
    const template = await writeTemplate();
    return template && { type: 'send_email', templateId: template.id };
  }

  /** Resolves to undefined when the user cancels. */
  async function promptForAction(initialAction) {
    if (initialAction.type === 'send_email' && !hasTemplates) {
      return promptForNewEmailAction();
    }

    const result = await showSheet(ActionEditor, {
      title: t(`actionTypes.${initialAction.type}.name`),
      action: initialAction,
      catalog,
    });
    return result === NEW_TEMPLATE_REQUEST ? promptForNewEmailAction() : result;
  }

  /** An `index` past the end adds an action. */
  async function editAction(index, initialAction) {
    const action = await promptForAction(initialAction);
    if (action) {
      field.onChange([...actions.slice(0, index), action, ...actions.slice(index + 1)]);
    }
  }

  function chooseActionType() {
    showActions({
      title: t('actionList.add'),
      actions: getEnumValues('WorkflowActionType').map((type) => ({
        label: t(`actionTypes.${type}.name`),
        description: t(`actionTypes.${type}.description`),
        icon: ICON_BY_ACTION_TYPE[type],
        tone: 'primary',
        onPress: () => editAction(actions.length, { type, ...DEFAULTS_BY_ACTION_TYPE[type] }),
      })),
    });
  }

  return (
    <Column gap="sm">
      <ListGroup>
        {actions.map((action, index) => (
          <ActionRow
            key={index}
            actions={actions}
            index={index}
            catalog={catalog}
            onEdit={() => editAction(index, action)}
            onChange={field.onChange}
          />
        ))}
        {actions.length < MAX_ACTION_COUNT && (
          <Button
            variant="text"
            icon={Plus}
            label={t('actionList.add')}
            onPress={chooseActionType}
          />
        )}
      </ListGroup>
      <ErrorNotice message={fieldState.error?.message} />
    </Column>
  );
}
