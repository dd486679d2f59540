import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useParentRecordType } from '../../core/featureRegistry';
import * as ROUTES from '../../core/routes';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchSequenceResults } from './api';

export function useSequenceResults({ id, version }) {
  return useServerQuery({
    queryKey: ['sequence-results', id],
    fetchData: (api) => fetchSequenceResults(api, id),
    entities: ['sequence-enrollments'],
    // A sequence has no version until the server has it.
    enabled: version !== undefined,
  });
}

/** Returns `openEmailPreview(step)`. */
export function useEmailPreview() {
  const navigation = useNavigation();
  return ({ subject, body }) =>
    navigation.navigate(ROUTES.TEMPLATE_PREVIEW, { template: { kind: 'workflow', subject, body } });
}

/** Returns `parentName`, or the label of `parentType` for a person without a name. */
export function useEnrolledName({ parentType, parentName }) {
  const { t } = useTranslation();
  const { labelKey } = useParentRecordType(parentType);
  return parentName || t(labelKey);
}

/** Returns a function that asks, and then stops `enrollment`. */
export function useEnrollmentStop(enrollment) {
  const { t } = useTranslation('sequences');
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const { updateRecord } = useRecordEdits();
  const name = useEnrolledName(enrollment);

  const [confirmAndStop] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('stop.title', { name }),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
    });
    if (isConfirmed) {
      const localValues = { stopReason: 'removed' };
      await updateRecord(
        'sequence-enrollments',
        enrollment,
        { status: 'stopped' },
        { localValues },
      );
      showSuccess(t('stop.done'));
    }
  });
  return confirmAndStop;
}
