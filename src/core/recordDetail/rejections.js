import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findCommandResult } from '../../api/entityDeclarations';
import { listEffects } from '../../sync/outboxItems';
import { useOutboxItems } from '../../sync/syncHooks';
import { useFeatureEntries } from '../featureRegistry';
import * as ROUTES from '../routes';

/** Returns the first rejected outbox item that would have created or changed the record. */
export function useRejectedItem(recordId) {
  return useOutboxItems().find(
    (item) => item.error && listEffects(item).some(({ payload }) => payload.id === recordId),
  );
}

/** Returns the action that opens the existing record which the rejection of `item` names, if any. */
export function useExistingRecordAction(item) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const recordTypes = useFeatureEntries('recordTypes');

  const id = item?.error?.details?.[0]?.recordId;
  const resultEntity = findCommandResult(item?.entity)?.entityName;
  const recordType = recordTypes.find(({ entity }) => entity === (resultEntity ?? item?.entity));
  if (!id || !recordType?.detailScreen) {
    return undefined;
  }

  return {
    label: resultEntity
      ? t('rejection.openResult', { type: t(recordType.labelKey).toLowerCase() })
      : t('rejection.openDuplicate'),
    onPress: () => navigation.push(recordType.detailScreen, { id }),
  };
}

/** Returns the action that resolves a rejection: the existing record, or else Pending changes. */
export function useRejectionAction(item) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();

  return (
    useExistingRecordAction(item) ?? {
      label: t('rejection.review'),
      onPress: () => navigation.navigate(ROUTES.PENDING_CHANGES),
    }
  );
}
