import MailX from 'lucide-react-native/icons/mail-x';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { getEnumValues } from '../../../api/validation';
import {
  Chip,
  ChipRow,
  Column,
  EmptyState,
  layoutStyles,
  NoMatchesState,
  RecordList,
  Screen,
  SearchField,
} from '../../../design-system';
import { useExportMenu } from '../../dataTransfer/hooks';
import { SuppressionRow } from '../components/SuppressionRow';
import { useSuppressionActions, useSuppressionList } from '../suppressionHooks';

const NO_FILTERS = { searchText: '' };

function SuppressionFilters({ filters, onChange }) {
  const { t } = useTranslation('campaigns');
  const toggleReason = (reason) =>
    onChange({ ...filters, reason: reason === filters.reason ? undefined : reason });

  return (
    <Column gap="xs">
      <View style={layoutStyles.screenPadding}>
        <SearchField
          placeholder={t('suppressions.searchPlaceholder')}
          value={filters.searchText}
          onChangeText={(searchText) => onChange({ ...filters, searchText })}
        />
      </View>
      <ChipRow>
        {getEnumValues('SuppressionReason').map((reason) => (
          <Chip
            key={reason}
            role="checkbox"
            aria-checked={reason === filters.reason}
            label={t(`suppressions.reasons.${reason}`)}
            isSelected={reason === filters.reason}
            onPress={() => toggleReason(reason)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

export function SuppressionsScreen() {
  const { t } = useTranslation('campaigns');
  const canEdit = usePermission('marketing.edit');
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = useSuppressionList(filters);
  const { addSuppression, removeSuppression } = useSuppressionActions();

  const { searchText, reason } = filters;
  const filterLabels = [searchText, reason && t(`suppressions.reasons.${reason}`)].filter(Boolean);
  const isFiltered = filterLabels.length > 0;
  const hasControls = isFiltered || list.records.length > 0;
  const addAction = { label: t('suppressions.add'), icon: Plus, onPress: addSuppression };
  const title = t('suppressions.title');
  const menuAction = useExportMenu('suppressions', { q: searchText || undefined, reason }, title);

  const emptyState = isFiltered ? (
    <NoMatchesState filterLabels={filterLabels} onClear={() => setFilters(NO_FILTERS)} />
  ) : (
    <EmptyState
      icon={MailX}
      title={t('suppressions.emptyTitle')}
      message={t('suppressions.emptyMessage')}
      action={canEdit && addAction}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={t('suppressions.subtitle')}
      addAction={canEdit && hasControls && addAction}
      actions={[menuAction]}
    >
      {hasControls && <SuppressionFilters filters={filters} onChange={setFilters} />}
      <RecordList
        list={list}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <SuppressionRow suppression={item} onRemove={removeSuppression} />
        )}
      />
    </Screen>
  );
}
