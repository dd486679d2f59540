import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { useRecordList } from '../../../sync/useRecordList';
import { TemplateListScreen } from '../components/TemplateListScreen';

/** The saved replies that the member wrote. */
export function SavedRepliesScreen({ navigation }) {
  const { t } = useTranslation('templates');
  const { member } = useProfile();
  const list = useRecordList('templates', { kind: 'saved_reply' });
  const records = list.records.filter(({ authorId }) => authorId === member.id);

  return (
    <TemplateListScreen
      title={t('ownReplies.title')}
      list={{ ...list, records }}
      addLabel={t('ownReplies.add')}
      emptyTitle={t('ownReplies.emptyTitle')}
      emptyMessage={t('ownReplies.emptyMessage')}
      onAdd={() => navigation.navigate(ROUTES.TEMPLATE_FORM, { kind: 'saved_reply' })}
    />
  );
}
