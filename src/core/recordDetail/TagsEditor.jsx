import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { tagsRule } from '../../api/validation';
import { FormScreen, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { RecordTagField } from './RecordTagField';

const tagsResolver = yupResolver(object({ tags: tagsRule }));

/** The form of a member who may change only a record's tags. */
export function TagsEditor({ entity, record, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { updateRecord } = useRecordEdits();
  const form = useForm({ resolver: tagsResolver, defaultValues: { tags: record.tags ?? [] } });

  async function saveTags(values) {
    await updateRecord(entity, record, values);
    showSuccess(t('recordTags.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('recordTags.edit')}
      subtitle={name}
      form={form}
      submitLabel={t('recordTags.save')}
      onSubmit={saveTags}
    >
      <RecordTagField form={form} entity={entity} />
    </FormScreen>
  );
}
