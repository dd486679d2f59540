import { useTranslation } from 'react-i18next';
import { Button, ListItem, SyncMarker } from '../../../design-system';
import { useEnrolledName, useEnrollmentStop } from '../hooks';
import { describeProgress } from '../sequencePresentation';

/** A ListItem with an enrollment's progress, and Stop while it is active. */
export function EnrollmentItem({ enrollment, sequence, ...itemProps }) {
  const { t } = useTranslation('sequences');
  const name = useEnrolledName(enrollment);
  const confirmAndStop = useEnrollmentStop(enrollment);
  const isRejected = enrollment.syncStatus === 'rejected';

  const stopButton = (
    <Button
      variant="text"
      size="compact"
      label={t('stop.action')}
      aria-label={t('stop.label', { name, sequence: sequence.name })}
      onPress={confirmAndStop}
    />
  );
  return (
    <ListItem
      description={!isRejected && describeProgress(enrollment, sequence)}
      trailing={enrollment.syncStatus && <SyncMarker record={enrollment} />}
      control={enrollment.status === 'active' && !isRejected && stopButton}
      {...itemProps}
    />
  );
}
