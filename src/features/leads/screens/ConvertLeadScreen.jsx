import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Avatar,
  DateField,
  FormScreen,
  ListGroup,
  ListItem,
  RecordFallbackScreen,
  SelectField,
  TextField,
  useFeedback,
} from '../../../design-system';
import { useEditedCommand, useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCachedRecords } from '../../../sync/useRecordList';
import { getTodayInTimeZone } from '../../../utils/dates';
import { hasEmail } from '../../../utils/emails';
import { useStages } from '../../stages/hooks';
import { listStageOptions } from '../../stages/stagePresentation';
import {
  buildConversionCommand,
  conversionResolver,
  getConversionFormValues,
  getEditedConversionValues,
} from '../leadConversion';
import { getLeadName } from '../leadPresentation';

function ConversionEditor({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { workspace, member } = useProfile();
  const { showSuccess } = useFeedback();
  const { amendCommand, submitCommand } = useRecordEdits();
  const editedItem = useEditedCommand('lead-conversions', lead.id);
  const stages = useStages();
  const existingContact = useCachedRecords('contacts').find(
    (contact) => hasEmail(contact, lead.email) && contact.id !== editedItem?.payload.contactId,
  );

  const today = getTodayInTimeZone(workspace.timeZone);
  const contactName = existingContact?.name ?? getLeadName(lead);
  const form = useForm({
    resolver: conversionResolver,
    context: workspace,
    defaultValues: editedItem
      ? getEditedConversionValues(editedItem.payload)
      : getConversionFormValues({ workspace, member }, lead, stages),
  });
  const getFieldProps = (name) => ({ form, name, label: t(`convert.fields.${name}`) });

  async function convertLead(values) {
    const { payload, effects } = buildConversionCommand({
      lead,
      values,
      stages,
      existingContact,
      memberId: member.id,
      editedPayload: editedItem?.payload,
    });
    await (editedItem
      ? amendCommand(editedItem, payload, { effects })
      : submitCommand('lead-conversions', payload, { effects, record: lead }));
    showSuccess(t('convert.done'));
    navigation.replace(ROUTES.OPPORTUNITY_DETAIL, { id: payload.opportunityId });
  }

  return (
    <FormScreen
      title={t('convert.title')}
      form={form}
      submitLabel={t('convert.submit')}
      onSubmit={convertLead}
    >
      <ListGroup>
        <ListItem
          leading={<Avatar name={contactName} />}
          title={contactName}
          description={t(existingContact ? 'convert.existingContact' : 'convert.newContact')}
        />
      </ListGroup>
      <TextField {...getFieldProps('title')} nextField="amount" />
      <TextField {...getFieldProps('amount')} kind="amount" suffix={workspace.currency} />
      <DateField {...getFieldProps('closeDate')} minimumDate={today} />
      <SelectField {...getFieldProps('stageId')} options={listStageOptions(stages)} />
    </FormScreen>
  );
}

export function ConvertLeadScreen({ route }) {
  const query = useEditedRecord('leads', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <ConversionEditor lead={query.record} />;
}
