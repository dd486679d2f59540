import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Notice } from '../../../design-system';
import { buildSuggestionParams, describeReasons } from '../duplicatePairs';
import { MERGEABLE_ENTITIES } from '../mergeableEntities';
import { useLikelyDuplicates, useOpenPairs } from '../suggestionHooks';

const ENTITY_BY_PARENT_TYPE = { lead: 'leads', contact: 'contacts' };

function FirstPairNotice({ entity, pairs }) {
  const { t } = useTranslation('merge');
  const navigation = useNavigation();
  const [pair] = useOpenPairs(entity, pairs);

  if (!pair) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Users}
      title={t('suggestions.notice', { name: MERGEABLE_ENTITIES[entity].getName(pair.duplicate) })}
      message={describeReasons(pair)}
      action={{
        label: t('suggestions.compare'),
        onPress: () =>
          navigation.navigate(ROUTES.MERGE_VALUES, buildSuggestionParams(entity, pair)),
      }}
    />
  );
}

/** A detail section that names a likely duplicate. It is optional, so a failure shows nothing. */
export function DuplicateSuggestion({ parentType, record }) {
  const entity = ENTITY_BY_PARENT_TYPE[parentType];
  const { data } = useLikelyDuplicates({ entity, recordId: record.id });

  return data?.pairs.length > 0 && <FirstPairNotice entity={entity} pairs={data.pairs} />;
}
