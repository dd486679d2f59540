import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { EmptyState, FloatingButton, RecordList, Screen } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { useExportMenu } from '../../dataTransfer/hooks';
import { PageRow } from '../components/PageRow';

export function LandingPagesScreen({ navigation }) {
  const { t } = useTranslation('landingPages');
  const canEdit = usePermission('marketing.edit');
  const list = useRecordList('landing-pages');
  const menuAction = useExportMenu('landing-pages', {}, t('title'));

  const count = list.records.length;
  const publishedCount = list.records.filter((page) => page.published).length;
  const addAction = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate('LandingPageForm'),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={list.total !== undefined && t('count', { count, publishedCount })}
      actions={[menuAction]}
    >
      <RecordList
        list={list}
        emptyState={
          <EmptyState
            icon={PanelsTopLeft}
            title={t('empty.title')}
            message={t('empty.message')}
            action={canEdit && addAction}
          />
        }
        renderItem={({ item }) => <PageRow page={item} />}
      />
      {canEdit && count > 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}
