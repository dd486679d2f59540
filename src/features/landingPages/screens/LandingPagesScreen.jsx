import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { EmptyState, RecordList, Screen, TopTabs } from '../../../design-system';
import { buildListMatcher } from '../../../lists/listQuery';
import { useCachedRecords } from '../../../sync/useRecordList';
import { useExportMenu } from '../../dataTransfer/hooks';
import { PageRow } from '../components/PageRow';
import { usePageList } from '../hooks';

const FILTERS_BY_TAB_KEY = { all: {}, draft: { published: false }, published: { published: true } };

/** Route parameter: `tabKey`, the tab that is selected at first. */
export function LandingPagesScreen({ navigation, route }) {
  const { t } = useTranslation('landingPages');
  const canEdit = usePermission('marketing.edit');
  const [selectedKey, setSelectedKey] = useState(route.params?.tabKey ?? 'all');
  const filters = FILTERS_BY_TAB_KEY[selectedKey];
  const pages = useCachedRecords('landing-pages');
  const list = usePageList(filters.published);
  const menuAction = useExportMenu('landing-pages', filters, t('title'));

  const countPages = (query) =>
    pages.filter(buildListMatcher('landing-pages', query)).length || undefined;
  const tabs = Object.entries(FILTERS_BY_TAB_KEY).map(([key, tabFilters]) => ({
    key,
    label: t(`tabs.${key}`),
    count: key === 'all' ? undefined : countPages(tabFilters),
  }));
  const addAction = canEdit && {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.LANDING_PAGE_FORM),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={list.total !== undefined && t('count', { count: pages.length })}
      actions={[menuAction]}
      addAction={pages.length > 0 && addAction}
    >
      {pages.length > 0 && (
        <TopTabs tabs={tabs} selectedKey={selectedKey} onSelect={setSelectedKey} />
      )}
      <RecordList
        key={selectedKey}
        list={list}
        emptyState={
          <EmptyState
            icon={PanelsTopLeft}
            title={t(`empty.${selectedKey}.title`)}
            message={t(`empty.${selectedKey}.message`)}
            action={pages.length === 0 && addAction}
          />
        }
        renderItem={({ item }) => <PageRow page={item} />}
      />
    </Screen>
  );
}
