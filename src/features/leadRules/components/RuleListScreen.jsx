import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EmptyState, RecordList, Screen, Typography } from '../../../design-system';

/** @param {{ kind: 'scoring' | 'routing' }} props */
export function RuleListScreen({ kind, icon, list, formScreen, renderItem }) {
  const { t } = useTranslation('leadRules');
  const navigation = useNavigation();
  const addAction = { label: t('add'), icon: Plus, onPress: () => navigation.navigate(formScreen) };

  return (
    <Screen title={t(`${kind}.title`)} addAction={list.records.length > 0 && addAction}>
      <RecordList
        list={list}
        header={
          <Typography variant="label" color="textSecondary">
            {t(`${kind}.explanation`)}
          </Typography>
        }
        emptyState={
          <EmptyState
            icon={icon}
            title={t(`${kind}.emptyTitle`)}
            message={t(`${kind}.emptyMessage`)}
            action={addAction}
          />
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}
