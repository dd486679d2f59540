import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { findParentDeclaration } from '../../../api/parentDeclarations';
import { useRecordType } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { Notice } from '../../../design-system';
import { buildSuggestionParams, describeReasons } from '../duplicatePairs';
import { useLikelyDuplicates, useOpenPairs } from '../suggestionHooks';

function FirstPairNotice({ entity, pairs }) {
  const { t } = useTranslation('merge');
  const navigation = useNavigation();
  const { getTitle } = useRecordType(entity);
  const [pair] = useOpenPairs(entity, pairs);

  if (!pair) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Users}
      title={t('suggestions.notice', { name: getTitle(pair.duplicate) })}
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
  const { entity } = findParentDeclaration(parentType);
  const { data } = useLikelyDuplicates({ entity, recordId: record.id });

  return data?.pairs.length > 0 && <FirstPairNotice entity={entity} pairs={data.pairs} />;
}
