import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import * as ROUTES from '../../../core/routes';
import { ListGroup } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { EnrollmentItem } from './EnrollmentItem';

function EnrollmentCard({ enrollment }) {
  const navigation = useNavigation();
  const sequence = useCachedRecord('sequences', enrollment.sequenceId);

  if (enrollment.syncStatus === 'rejected') {
    return <RejectionNotice recordId={enrollment.id} />;
  }
  if (!sequence) {
    return null;
  }
  return (
    <ListGroup>
      <EnrollmentItem
        enrollment={enrollment}
        sequence={sequence}
        icon={Route}
        tone="primary"
        title={sequence.name}
        onPress={() => navigation.push(ROUTES.SEQUENCE_DETAIL, { id: sequence.id })}
      />
    </ListGroup>
  );
}

/** The sequences that a lead or contact is in. Those that have ended are on its timeline. */
export function RecordEnrollments({ record }) {
  const list = useRecordList('sequence-enrollments', { parentId: record.id, status: 'active' });

  return list.records.map((enrollment) => (
    <EnrollmentCard key={enrollment.id} enrollment={enrollment} />
  ));
}
