import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import { Card, FormScreen, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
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
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const entity = `${kind}-rules`;
  const confirmAndDelete = useRecordDeletion(entity);

  async function saveRule(formValues) {
    const values = toRecordValues(formValues);
    await (rule ? updateRecord(entity, rule, values) : createRecord(entity, values));
    showSuccess(t(`${kind}.saved`));
    navigation.goBack();
  }

  function deleteRule() {
    return confirmAndDelete(rule, {
      title: t('deleteTitle'),
      message: t(`${kind}.deleteMessage`),
      successMessage: t('deleted'),
      form,
      onDeleted: () => navigation.goBack(),
    });
  }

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
