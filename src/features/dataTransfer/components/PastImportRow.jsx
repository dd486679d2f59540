import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ListItem, Pill } from '../../../design-system';
import { formatInstant } from '../../../utils/dates';
import { APPEARANCE_BY_STATE } from '../importStates';
import { getEntityText } from '../entityText';

export function PastImportRow({
  importRecord: { id, entity, fileName, state, rowCount, createdAt },
}) {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();

  return (
    <ListItem
      title={fileName}
      description={[
        getEntityText(entity, 'title'),
        t('rowCount', { count: rowCount }),
        formatInstant(createdAt),
      ].join(' · ')}
      trailing={
        <Pill tone={APPEARANCE_BY_STATE[state].tone} label={t(`importStates.${state}.label`)} />
      }
      onPress={() => navigation.navigate(ROUTES.IMPORT_DETAIL, { id })}
    />
  );
}
