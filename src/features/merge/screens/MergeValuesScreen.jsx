import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  FormScreen,
  ListGroup,
  ListItem,
  Pill,
  RecordFallbackScreen,
  Typography,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { formatDate } from '../../../utils/dates';
import { useCustomFields } from '../../customFields/hooks';
import { MergeFields } from '../components/MergeFields';
import { useMergeCommand } from '../hooks';
import { MERGEABLE_ENTITIES } from '../mergeableEntities';

// This screen and the duplicate picker, which lie above the survivor's detail screen.
const MERGE_SCREEN_COUNT = 2;

const TONE_BY_ROLE = { survivor: 'success', duplicate: 'neutral' };

function RecordPair({ merge }) {
  const { t } = useTranslation('merge');
  const { getName } = MERGEABLE_ENTITIES[merge.entity];

  return (
    <ListGroup>
      {Object.entries(TONE_BY_ROLE).map(([role, tone]) => (
        <ListItem
          key={role}
          leading={<Avatar name={getName(merge[role])} />}
          title={getName(merge[role])}
          description={t('added', { date: formatDate(merge[role].createdAt) })}
          details={[merge[role].email || merge[role].phone].filter(Boolean)}
          trailing={<Pill tone={tone} label={t(role)} />}
        />
      ))}
    </ListGroup>
  );
}

function MergeForm({ merge }) {
  const { t } = useTranslation('merge');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const submitMerge = useMergeCommand();
  const form = useForm({ defaultValues: { fieldsFromDuplicate: [] } });
  const { entity, duplicate } = merge;
  const submitLabel = t('action', { context: entity });

  async function confirmMerge({ fieldsFromDuplicate }) {
    const isConfirmed = await confirmAction({
      title: t('confirmation.title'),
      message: t('confirmation.message', { name: MERGEABLE_ENTITIES[entity].getName(duplicate) }),
      confirmLabel: submitLabel,
    });
    if (isConfirmed) {
      await submitMerge(merge, fieldsFromDuplicate);
      showSuccess(t('done', { context: entity }));
      navigation.pop(MERGE_SCREEN_COUNT);
    }
  }

  return (
    <FormScreen title={t('title')} form={form} submitLabel={submitLabel} onSubmit={confirmMerge}>
      <RecordPair merge={merge} />
      <Typography variant="label" color="textSecondary">
        {t('explanation')}
      </Typography>
      <MergeFields form={form} merge={merge} />
    </FormScreen>
  );
}

export function MergeValuesScreen({ route }) {
  const { entity, survivorId, duplicateId } = route.params;
  const customFields = useCustomFields(entity);
  const queries = [useEditedRecord(entity, survivorId), useEditedRecord(entity, duplicateId)];

  const unresolvedQuery = queries.find((query) => !query.record);
  if (unresolvedQuery) {
    return <RecordFallbackScreen query={unresolvedQuery} />;
  }

  const [survivor, duplicate] = queries.map((query) => query.record);
  return <MergeForm merge={{ entity, survivor, duplicate, customFields }} />;
}
