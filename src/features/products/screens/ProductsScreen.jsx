import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Column,
  EmptyState,
  layoutStyles,
  ListGroup,
  ListItem,
  NoMatchesState,
  RecordList,
  Screen,
  SearchField,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { formatUnitPrice } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';

function ProductRow({ product, onPress }) {
  const { t } = useTranslation('products');
  const { currency } = useProfile().workspace;
  const { name, sku, unitPrice, taxPercent, active } = product;
  const taxText = Number(taxPercent) > 0 && t('tax', { percent: formatNumber(Number(taxPercent)) });

  return (
    <ListGroup>
      <ListItem
        icon={Package}
        tone={active ? 'primary' : 'neutral'}
        title={name}
        description={[!active && t('inactive'), sku, taxText].filter(Boolean).join(' · ')}
        trailing={
          <>
            <SyncMarker record={product} />
            <Typography variant="amount">{formatUnitPrice(unitPrice, currency)}</Typography>
          </>
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation('products');
  const canEdit = usePermission('products.edit');
  const [searchText, setSearchText] = useState('');
  const list = useRecordList('products', { q: searchText, sort: 'name' });

  const openForm = (id) => navigation.navigate(ROUTES.PRODUCT_FORM, { id });
  const addAction = canEdit && { icon: Plus, label: t('add'), onPress: () => openForm() };
  const importAction = canEdit && {
    icon: Upload,
    label: t('import'),
    onPress: () => navigation.navigate(ROUTES.IMPORT, { entity: 'products' }),
  };
  const emptyState = searchText ? (
    <NoMatchesState filterLabels={[searchText]} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={Package}
      title={t('empty.title')}
      message={t(canEdit ? 'empty.message' : 'empty.readerMessage')}
      action={addAction}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={[importAction]}
      addAction={(list.records.length > 0 || searchText !== '') && addAction}
    >
      <Column style={layoutStyles.screenPadding}>
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <RecordList
        list={list}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <ProductRow product={item} onPress={canEdit ? () => openForm(item.id) : undefined} />
        )}
      />
    </Screen>
  );
}
