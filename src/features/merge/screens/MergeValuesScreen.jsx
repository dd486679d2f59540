import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordType } from '../../../core/featureRegistry';
import {
  FormScreen,
  ListGroup,
  Pill,
  RecordFallbackScreen,
  Typography,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCustomFields } from '../../customFields/hooks';
import { MergeFields } from '../components/MergeFields';
import { MergeRecordItem } from '../components/MergeRecordItem';
import { useMergeCommand } from '../hooks';
import { listDefaultFieldsFromDuplicate } from '../mergeRules';
import { usePairDismissal } from '../suggestionHooks';

// This screen and the duplicate picker, which lie above the survivor's detail screen.
const MERGE_SCREEN_COUNT = 2;

const TONE_BY_ROLE = { survivor: 'success', duplicate: 'neutral' };

function RecordPair({ merge }) {
  const { t } = useTranslation('merge');

  return (
    <ListGroup>
      {Object.entries(TONE_BY_ROLE).map(([role, tone]) => (
        <MergeRecordItem
          key={role}
          entity={merge.entity}
          record={merge[role]}
          trailing={<Pill tone={tone} label={t(role)} />}
        />
      ))}
    </ListGroup>
  );
}

function MergeForm({ merge, isSuggested }) {
  const { t } = useTranslation('merge');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const submitMerge = useMergeCommand();
  const dismissPair = usePairDismissal(merge.entity);
  const form = useForm({
    defaultValues: { fieldsFromDuplicate: listDefaultFieldsFromDuplicate(merge) },
  });
  const { entity, recordType, duplicate } = merge;
  const actionLabel = t(`${entity}:recordType.merge.action`);

  async function confirmMerge({ fieldsFromDuplicate }) {
    const isConfirmed = await confirmAction({
      title: t('confirmation.title'),
      message: t('confirmation.message', { name: recordType.getTitle(duplicate) }),
      confirmLabel: actionLabel,
    });
    if (isConfirmed) {
      await submitMerge(merge, fieldsFromDuplicate);
      showSuccess(t(`${entity}:recordType.merge.done`));
      navigation.pop(isSuggested ? 1 : MERGE_SCREEN_COUNT);
    }
  }

  async function dismissSuggestion() {
    await dismissPair(merge);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={isSuggested ? t('suggestions.merge') : actionLabel}
      onSubmit={confirmMerge}
      secondarySubmit={
        isSuggested && { label: t('suggestions.dismiss'), onSubmit: dismissSuggestion }
      }
    >
      <RecordPair merge={merge} />
      <Typography variant="label" color="textSecondary">
        {t('explanation')}
      </Typography>
      <MergeFields form={form} merge={merge} />
    </FormScreen>
  );
}

/** With the route parameter `isSuggested`, no picker lies under it, and the pair can be dismissed. */
export function MergeValuesScreen({ route }) {
  const { entity, survivorId, duplicateId, isSuggested } = route.params;
  const recordType = useRecordType(entity);
  const customFields = useCustomFields(entity);
  const queries = [useEditedRecord(entity, survivorId), useEditedRecord(entity, duplicateId)];

  const unresolvedQuery = queries.find((query) => !query.record);
  if (unresolvedQuery) {
    return <RecordFallbackScreen query={unresolvedQuery} />;
  }

  const [survivor, duplicate] = queries.map((query) => query.record);
  return (
    <MergeForm
      merge={{ entity, recordType, survivor, duplicate, customFields }}
      isSuggested={isSuggested}
    />
  );
}
