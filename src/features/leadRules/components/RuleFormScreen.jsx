import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, useAction, useDialogs, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { ConflictNotice } from '../../activities/components/ConflictNotice';
import { RuleSentence } from './RuleSentence';

/**
 * Previews, saves and deletes a rule.
 * @param {object} props
 * @param {'scoring' | 'routing'} props.kind
 * @param {object} [props.rule] Undefined for a new rule.
 * @param {object} props.sentence RuleSentence props.
 * @param {(formValues: object) => object} props.toRecordValues
 */
export function RuleFormScreen({ kind, rule, form, sentence, toRecordValues, children }) {
  const { t } = useTranslation('leadRules');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord, deleteRecord } = useRecordEdits();
  const entity = `${kind}-rules`;

  async function saveRule(formValues) {
    const values = toRecordValues(formValues);
    await (rule ? updateRecord(entity, rule, values) : createRecord(entity, values));
    showSuccess(t(`${kind}.saved`));
    navigation.goBack();
  }

  const [deleteRule] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('deleteTitle'),
      message: t(`${kind}.deleteMessage`),
      confirmLabel: t('actions.delete'),
    });
    if (isConfirmed) {
      // Without the reset, leaving would ask about edits to a rule that is gone.
      form.reset();
      await deleteRecord(entity, rule);
      showSuccess(t('deleted'));
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      title={t(rule ? `${kind}.editTitle` : `${kind}.createTitle`)}
      actions={[rule && { icon: Trash, label: t('delete'), onPress: deleteRule }]}
      form={form}
      submitLabel={t('save')}
      onSubmit={saveRule}
    >
      {rule && <ConflictNotice parentId={rule.id} />}
      <Card>
        <RuleSentence {...sentence} />
      </Card>
      {children}
    </FormScreen>
  );
}
