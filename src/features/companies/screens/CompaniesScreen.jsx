import Plus from 'lucide-react-native/icons/plus';
import Building from 'lucide-react-native/icons/building-complex';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  FloatingButton,
  NoMatchesState,
  RecordList,
  Screen,
  SearchField,
  spacing,
  useMenuAction,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { useExportAction } from '../../dataTransfer/hooks';
import { CompanyRow } from '../components/CompanyRow';

export function CompaniesScreen({ navigation }) {
  const { t } = useTranslation('companies');
  const [searchText, setSearchText] = useState('');
  const list = useRecordList('companies', { q: searchText, sort: 'name' });

  const addAction = usePermission('contacts.edit') && {
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate(ROUTES.COMPANY_FORM),
  };
  const importAction = usePermission('records.import') && {
    icon: Upload,
    label: t('import'),
    onPress: () => navigation.navigate(ROUTES.IMPORT, { entity: 'companies' }),
  };
  const exportAction = useExportAction('companies', { q: searchText || undefined });
  const menuAction = useMenuAction(t('title'), [importAction, exportAction]);

  const emptyState = searchText ? (
    <NoMatchesState filterLabels={[searchText]} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={Building}
      title={t('empty.title')}
      message={t('empty.message')}
      action={addAction}
      secondaryAction={importAction}
    />
  );
  const hasSearchField = searchText !== '' || list.isLoading || list.records.length > 0;
  const isTotalKnown = list.total !== undefined;

  return (
    <Screen
      title={t('title')}
      subtitle={isTotalKnown && t('count', { count: list.total })}
      actions={[menuAction]}
    >
      {hasSearchField && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <RecordList
        list={list}
        emptyState={emptyState}
        scrollResetKey={searchText}
        renderItem={({ item }) => <CompanyRow company={item} />}
      />
      {addAction && list.records.length > 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
