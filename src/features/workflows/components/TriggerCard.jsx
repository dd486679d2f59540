import Zap from 'lucide-react-native/icons/zap';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../../api/validation';
import { ListGroup, ListItem, useDialogs } from '../../../design-system';
import { buildCatalog } from '../catalog';
import { filterValidEntries } from '../definitionErrors';

export function TriggerCard({ form, references }) {
  const { t } = useTranslation('workflows');
  const { chooseOption, confirmAction } = useDialogs();
  const { field } = useController({ control: form.control, name: 'trigger' });

  function confirmRemoval(count) {
    return confirmAction({
      title: t('triggerChange.title'),
      message: t('triggerChange.message', { count }),
      confirmLabel: t('triggerChange.confirm'),
    });
  }

  async function changeTrigger() {
    const option = await chooseOption({
      title: t('fields.trigger'),
      selectedValue: field.value,
      options: getEnumValues('WorkflowTrigger').map((value) => ({
        value,
        label: t(`triggers.${value}`),
      })),
    });
    if (!option || option.value === field.value) {
      return;
    }

    const catalog = buildCatalog(option.value, references);
    const { conditions, actions, invalidCount } = filterValidEntries(form.getValues(), catalog);
    if (invalidCount === 0 || (await confirmRemoval(invalidCount))) {
      form.setValue('conditions', conditions, { shouldDirty: true });
      form.setValue('actions', actions, { shouldDirty: true });
      field.onChange(option.value);
    }
  }

  return (
    <ListGroup>
      <ListItem
        icon={Zap}
        tone="warning"
        title={t(`triggers.${field.value}`)}
        description={t('fields.trigger')}
        onPress={changeTrigger}
      />
    </ListGroup>
  );
}
