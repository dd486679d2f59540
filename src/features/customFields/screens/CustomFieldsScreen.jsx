import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getEnumValues } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  ListFallback,
  Screen,
  ScrollContent,
  spacing,
  TopTabs,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { CustomFieldList } from '../components/CustomFieldList';
import { useCustomFields } from '../hooks';

const ENTITIES = getEnumValues('CustomFieldEntity');

function EntityFields({ entity, hasFields, addAction }) {
  const { t } = useTranslation('customFields');
  const navigation = useNavigation();
  const list = useRecordList('custom-fields');

  if (list.isLoading || list.error) {
    return <ListFallback list={list} />;
  }

  return (
    <ScrollContent onRefresh={list.refresh}>
      {hasFields ? (
        <CustomFieldList
          entity={entity}
          onOpen={({ id }) => navigation.navigate(ROUTES.CUSTOM_FIELD_FORM, { id })}
        />
      ) : (
        <EmptyState
          icon={TextCursorInput}
          title={t('empty.title')}
          message={t(`${entity}:recordType.customFieldExamples`)}
          action={addAction}
        />
      )}
    </ScrollContent>
  );
}

export function CustomFieldsScreen({ navigation }) {
  const { t } = useTranslation('customFields');
  const [entity, setEntity] = useState(ENTITIES[0]);
  const hasFields = useCustomFields(entity).length > 0;
  const addAction = {
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate(ROUTES.CUSTOM_FIELD_FORM, { entity }),
  };

  return (
    <Screen title={t('title')} addAction={hasFields && addAction}>
      <TopTabs
        tabs={ENTITIES.map((key) => ({ key, label: t(`${key}:title`) }))}
        selectedKey={entity}
        onSelect={setEntity}
        style={styles.tabs}
      />
      <EntityFields entity={entity} hasFields={hasFields} addAction={addAction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm },
});
