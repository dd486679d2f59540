import { useTranslation } from 'react-i18next';
import { useRecordList } from '../../../sync/useRecordList';
import { TemplateListScreen } from '../components/TemplateListScreen';
import { useTemplateCreation } from '../hooks';

export function TemplatesScreen() {
  const { t } = useTranslation('templates');
  const list = useRecordList('templates');
  const addTemplate = useTemplateCreation();

  return (
    <TemplateListScreen
      title={t('title')}
      list={list}
      addLabel={t('add')}
      emptyTitle={t('emptyTitle')}
      emptyMessage={t('emptyMessage')}
      onAdd={addTemplate}
    />
  );
}
